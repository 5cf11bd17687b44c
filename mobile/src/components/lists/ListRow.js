import {View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../display/Icon.js';
import {IconDisc} from '../display/IconDisc.js';
import {StatusChip} from '../display/StatusChip.js';
import {Text} from '../display/Text.js';

// Past either length in characters, the chip goes below the text and leaves the title its width.
const MAX_TRAILING_CHIP_LENGTH = 12;
const MAX_TITLE_LENGTH_BESIDE_CHIP = 36;

export function ListRow({
  title,
  subtitle,
  caption,
  icon,
  tone,
  leading,
  trailing,
  chip,
  onPress,
  hasChevron = Boolean(onPress) && !chip && !trailing,
  isPadded = true,
  children,
  ...viewProps
}) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const isChipBelow =
    isNarrow ||
    chip?.label?.length > MAX_TRAILING_CHIP_LENGTH ||
    title?.length > MAX_TITLE_LENGTH_BESIDE_CHIP;
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, isPadded && styles.padded]} {...viewProps}>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {[subtitle, caption].filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
        {chip && isChipBelow && (
          <View style={styles.chipRow}>
            <StatusChip {...chip} />
          </View>
        )}
        {children && <View style={styles.extra}>{children}</View>}
      </View>
      {chip && !isChipBelow && <StatusChip {...chip} />}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Container>
  );
}

const createStyles = ({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  padded: {minHeight: 52, paddingVertical: spacing.md},
  texts: {flex: 1},
  chipRow: {flexDirection: 'row', marginTop: spacing.xs},
  extra: {gap: spacing.sm, marginTop: spacing.xs},
});
