import {Group, Skeleton, Stack} from '@mantine/core';
import {useTranslation} from 'react-i18next';

export function ListSkeleton({rowCount = 5}) {
  const {t} = useTranslation();
  return (
    <Stack gap="xl" py="md" role="progressbar" aria-busy="true" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <Group key={index} wrap="nowrap">
          <Skeleton circle height={40} flex="none" />
          <Stack gap="sm" flex={1}>
            <Skeleton height={14} width="45%" />
            <Skeleton height={10} width="28%" />
          </Stack>
          <Skeleton height={24} width={72} />
        </Group>
      ))}
    </Stack>
  );
}
