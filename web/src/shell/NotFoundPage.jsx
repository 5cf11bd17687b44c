import {Center} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {EmptyState, usePageTitle} from '../components/index.js';

export function NotFoundPage() {
  const {t} = useTranslation();
  usePageTitle(t('common.notFound.title'));
  return (
    <Center mih="70dvh">
      <EmptyState
        illustration="search"
        titleComponent="h1"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{label: t('common.crash.action'), to: '/'}}
      />
    </Center>
  );
}
