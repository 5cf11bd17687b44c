import {notifications} from '@mantine/notifications';
import {i18n} from '@portico/client/i18n';

const SUCCESS_DURATION_MS = 4000;
const DEFAULT_DURATION_MS = 8000;

export const toast = {
  show({tone, title, message}) {
    notifications.show({
      title,
      message,
      color: tone,
      autoClose: tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
      closeButtonProps: {'aria-label': i18n.t('common.dismiss')},
    });
  },
};
