import {useIsOffline} from '@portico/client/network';
import {useTranslation} from 'react-i18next';
import {useStyles} from '../../theme/index.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {Row} from '../layout/Row.js';

export const NETWORK_BAR_HEIGHT = 32;

export function NetworkBar() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Row accessible aria-live="polite" gap="sm" justify="center" style={styles.bar}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Text variant="smallLabel" color="warning" style={styles.text}>
        {t('common.offline.bar')}
      </Text>
    </Row>
  );
}

const createStyles = ({colors, spacing}) => ({
  bar: {
    minHeight: NETWORK_BAR_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  text: {flexShrink: 1},
});
