import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {useIsShort} from '../../hooks/useIsShort.js';
import {useStyles} from '../../theme/index.js';
import {Text} from '../display/Text.js';
import {Column} from '../layout/Column.js';
import {ResultAnimation} from './ResultAnimation.js';

export function ResultView({status, title, message, children}) {
  const styles = useStyles(createStyles);
  const isShort = useIsShort();
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <View style={styles.container}>
      <ResultAnimation status={status} size={isShort ? 120 : 184} />
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant={isShort ? 'title' : 'display'} align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </View>
  );
}

const createStyles = ({spacing}) => ({
  container: {flexGrow: 1, justifyContent: 'center', gap: spacing.md},
  texts: {padding: spacing.md},
});
