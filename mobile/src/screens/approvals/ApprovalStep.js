import {View} from 'react-native';
import {IconDisc, Row, Text} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export function ApprovalStep({step: {icon, tone, title, subtitle, comment}}) {
  const styles = useStyles(createStyles);
  return (
    <Row accessible align="flex-start">
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
        {Boolean(comment) && (
          <View style={styles.comment}>
            <Text>{comment}</Text>
          </View>
        )}
      </View>
    </Row>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  texts: {flex: 1},
  comment: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
});
