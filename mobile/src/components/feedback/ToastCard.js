import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {Card} from '../cards/Card.js';
import {IconDisc} from '../display/IconDisc.js';
import {Text} from '../display/Text.js';
import {TONE_ICONS} from './toneIcons.js';

export function ToastCard({tone, title, message, onDismiss}) {
  const styles = useStyles(createStyles);
  return (
    <Card role="alert" onPress={onDismiss} style={styles.card}>
      <IconDisc icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        <Text>{message}</Text>
      </View>
    </Card>
  );
}

const createStyles = ({spacing}) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    boxShadow: '0 1px 8px rgba(4, 11, 17, 0.2)',
  },
  texts: {flex: 1},
});
