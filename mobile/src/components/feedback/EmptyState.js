import {View} from 'react-native';
import {useIsShort} from '../../hooks/useIsShort.js';
import {useStyles} from '../../theme/index.js';
import {Button} from '../buttons/Button.js';
import {Illustration} from '../display/Illustration.js';
import {Text} from '../display/Text.js';

export function EmptyState({illustration, title, message, action, isCompact = false, children}) {
  const styles = useStyles(createStyles);
  const isShort = useIsShort();
  return (
    <View style={[styles.container, !isCompact && styles.expanded]}>
      <Illustration name={illustration} width={isCompact || isShort ? 132 : 216} />
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button isCompact={isCompact} style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const createStyles = ({spacing}) => ({
  container: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm},
  expanded: {flexGrow: 1},
  message: {maxWidth: 420},
  action: {marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
