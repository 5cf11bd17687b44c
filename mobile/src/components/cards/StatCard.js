import {View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';
import {useStyles} from '../../theme/index.js';
import {IconDisc} from '../display/IconDisc.js';
import {Text} from '../display/Text.js';
import {Card} from './Card.js';

export function StatCard({icon, tone, value, label, onPress}) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();

  return (
    <Card
      accessible
      accessibilityLabel={`${value} ${label}`}
      onPress={onPress}
      style={[styles.card, !isNarrow && styles.row]}
    >
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="title">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const createStyles = ({spacing}) => ({
  card: {flex: 1, alignSelf: 'stretch', paddingRight: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1},
});
