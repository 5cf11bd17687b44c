import {Center} from '@mantine/core';
import {useIsOnline} from '@portico/client/network';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '../components/index.js';

export function CrashNotice() {
  const {t} = useTranslation();
  // Without a connection, the error is a page's script that could not be fetched.
  const [wasOnline] = useState(useIsOnline());
  return (
    <Center mih="80dvh" p="lg">
      {wasOnline ? (
        <EmptyState
          illustration="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{label: t('common.crash.action'), onClick: () => window.location.assign('/')}}
        />
      ) : (
        <ErrorState error={{code: 'NO_CONNECTION'}} onRetry={() => window.location.reload()} />
      )}
    </Center>
  );
}
