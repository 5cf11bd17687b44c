import {useTranslation} from 'react-i18next';
import {useAction, useConfirmation} from '../forms/index.js';
import {sitesApi} from './sitesApi.js';

export function useSiteActions() {
  const {t} = useTranslation();
  const [removeSite] = sitesApi.useRemoveSiteMutation();
  const [restoreSite] = sitesApi.useRestoreSiteMutation();
  return {
    removal: useConfirmation({
      describe: ({name}) => ({
        title: t('sites.removeTitle', {name}),
        message: t('sites.removeMessage'),
        confirmLabel: t('sites.remove'),
      }),
      onConfirm: site => removeSite(site.id).unwrap(),
      successMessage: ({archived}) => (archived ? t('sites.wasArchived') : t('sites.wasDeleted')),
    }),
    restoration: useAction(site => restoreSite(site.id).unwrap(), {
      successMessage: t('sites.wasRestored'),
    }),
  };
}
