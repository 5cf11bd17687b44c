import {useSyncStatus} from '@portico/client/offline';
import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {Icon, Text, Touchable} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';
import {useStyles, useTheme} from '../../theme/index.js';

export function SyncBar() {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const openScreen = useOpenScreen();
  const status = useSyncStatus();
  if (!status) return null;

  return (
    <Touchable
      aria-live="polite"
      onPress={() => openScreen('SyncQueue')}
      style={[styles.bar, {backgroundColor: colors[`${status.tone}Tint`]}]}
    >
      <Icon name={status.icon} size={18} color={status.tone} />
      <Text variant="smallLabel" color={status.tone} isFlexible>
        {status.text}
      </Text>
      <Icon name="chevron-right" size={18} color={status.tone} />
    </Touchable>
  );
}

const createStyles = ({spacing}) => ({
  bar: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
