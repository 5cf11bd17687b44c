import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../theme/index.js';
import {Button} from '../buttons/Button.js';

export function PagedListFooter({list}) {
  const {t} = useTranslation();
  const {colors, spacing} = useTheme();

  if (list.isLoadingMore) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
        style={{margin: spacing.lg}}
      />
    );
  }
  if (list.hasMore && list.error) {
    return (
      <Button label={t('common.retry')} variant="text" icon="refresh" onPress={list.loadMore} />
    );
  }
  return null;
}
