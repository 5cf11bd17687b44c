import {View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';
import {useStyles} from '../../theme/index.js';
import {IconDisc} from '../display/IconDisc.js';
import {Text} from '../display/Text.js';
import {Row} from '../layout/Row.js';
import {Card} from './Card.js';

export function StatCard({icon, tone, value, label, onPress}) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const caption = (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );

  return (
    <Card accessible accessibilityLabel={`${value} ${label}`} onPress={onPress} style={styles.card}>
      <Row>
        <IconDisc icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="title">{value}</Text>
          {!isNarrow && caption}
        </View>
      </Row>
      {isNarrow && caption}
    </Card>
  );
}

const createStyles = ({spacing}) => ({
  card: {flex: 1, alignSelf: 'stretch', gap: spacing.sm, paddingRight: spacing.sm},
  texts: {flexShrink: 1},
});
