import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {appState} from '../../services/appState.js';
import {hasPermission, openSystemSettings} from '../../services/permissions.js';
import {EmptyState} from './EmptyState.js';

const ILLUSTRATIONS = {camera: 'camera', location: 'site', bluetooth: 'kiosk'};

/** Calls `onRetry` when the user returns from the system settings with the permission granted. */
export function PermissionPrompt({permission, message, onRetry}) {
  const {t} = useTranslation();

  useEffect(() => {
    return appState.subscribe(async isActive => {
      if (isActive && (await hasPermission(permission))) onRetry?.();
    });
  }, [permission, onRetry]);

  return (
    <EmptyState
      illustration={ILLUSTRATIONS[permission]}
      title={t(`mobile.permissions.${permission}.title`)}
      message={message ?? t(`mobile.permissions.${permission}.message`)}
      action={{label: t('common.openSettings'), icon: 'cog-outline', onPress: openSystemSettings}}
    />
  );
}
