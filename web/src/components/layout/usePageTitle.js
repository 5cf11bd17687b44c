import {useDocumentTitle} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';

export function usePageTitle(title) {
  const {t} = useTranslation();
  const appName = t('common.appName');
  useDocumentTitle(!title || title === appName ? appName : `${title} · ${appName}`);
}
