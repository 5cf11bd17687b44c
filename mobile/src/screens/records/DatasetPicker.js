import {Card, Icon, IconDisc, Row, Text} from '../../components/index.js';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';
import {useStyles} from '../../theme/index.js';

export function DatasetPicker({options, value, onChange}) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();

  return (
    <Row role="radiogroup" gap="sm" align="stretch" isWrapping>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[styles.option, isNarrow && styles.fullWidth, isSelected && styles.selected]}
          >
            {isSelected ? (
              <Icon name="check-circle" size={32} color="primary" />
            ) : (
              <IconDisc icon={option.icon} tone={option.tone} size={32} />
            )}
            <Text variant="label" color={isSelected ? 'primary' : 'text'} isFlexible>
              {option.label}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  fullWidth: {flexBasis: '100%'},
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
});
