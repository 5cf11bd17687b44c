import {useEffect, useEffectEvent} from 'react';
import {getTargetScreen} from '../navigation/index.js';
import {useServices} from '../services/index.js';
import {notificationsApi} from './notificationsApi.js';

/** Calls `openScreen({name, params})` when the person opens a system notification. */
export function useNotificationOpening(openScreen) {
  const {notifier} = useServices();
  const [markRead] = notificationsApi.useMarkNotificationReadMutation();
  const openNotification = useEffectEvent(({id, target}) => {
    markRead(id);
    openScreen(getTargetScreen(target) ?? {name: 'Notifications'});
  });
  useEffect(
    () => notifier.subscribeToOpen(notification => openNotification(notification)),
    [notifier],
  );
}
