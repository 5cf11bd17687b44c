import {Button, Stack, Text} from '@mantine/core';
import {useInViewport} from '@mantine/hooks';
import {useErrorText} from '@portico/client/i18n';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

/** Loads the next page when pressed or scrolled into view. */
export function LoadMoreButton({list}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {ref, inViewport} = useInViewport();
  const loadMore = useEffectEvent(list.loadMore);

  useEffect(() => {
    if (inViewport) loadMore();
  }, [inViewport]);

  return (
    <Stack ref={ref} align="center" gap="sm">
      {list.error && (
        <Text variant="caption" c="danger" role="alert">
          {getErrorText(list.error)}
        </Text>
      )}
      <Button variant="light" loading={list.isLoadingMore} onClick={list.loadMore}>
        {t('common.loadMore')}
      </Button>
    </Stack>
  );
}
