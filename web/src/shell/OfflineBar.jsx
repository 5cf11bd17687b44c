import {Group, Text} from '@mantine/core';
import {useIsOffline} from '@portico/client/network';
import {useTranslation} from 'react-i18next';
import {Icon} from '../components/index.js';
import {getColor} from '../theme/cssVariables.js';

export function OfflineBar() {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return (
    <div aria-live="polite">
      {isOffline && (
        <Group
          justify="center"
          wrap="nowrap"
          gap="sm"
          px="lg"
          py="sm"
          c="warning"
          bg={getColor('warningTint')}
        >
          <Icon name="cloud-off-outline" size={18} />
          <Text variant="smallLabel">{t('common.offline.bar')}</Text>
        </Group>
      )}
    </div>
  );
}
