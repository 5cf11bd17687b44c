import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';
import {i18n} from '@portico/client/i18n';
import {COLORS} from '@portico/client/theme';
import {Platform} from 'react-native';
import {storage} from './storage.js';

const WAS_REQUESTED_KEY = 'portico.wasNotificationPermissionRequested';

const openListeners = new Set();
let hasReadInitialNotification = false;
// A press that starts the app or its activity arrives before the navigator subscribes.
let pendingNotification = null;

async function getPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  // Android reports DENIED before the first request as well as after a refusal.
  return (await storage.getItem(WAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await notifee.requestPermission();
  await storage.setItem(WAS_REQUESTED_KEY, 'true');
  return getPermission();
}

// Notifee parses the title and the body as HTML on Android, and both hold text that users typed.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function show({id, title, body, target}) {
  if ((await getPermission()) !== 'granted') return false;

  const channelId = await notifee.createChannel({
    id: 'default',
    name: i18n.t('navigation.screens.Notifications'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: String(id),
    title: escapeText(title),
    body: escapeText(body ?? ''),
    data: {payload: JSON.stringify({id, target})},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: COLORS.light.primary,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
  return true;
}

function emitPendingOpen() {
  if (!pendingNotification || openListeners.size === 0) return;
  const payload = JSON.parse(pendingNotification.data.payload);
  pendingNotification = null;
  openListeners.forEach(listener => listener(payload));
}

function emitOpen(notification) {
  pendingNotification = notification;
  emitPendingOpen();
}

async function emitInitialOpen() {
  if (hasReadInitialNotification) return;
  hasReadInitialNotification = true;
  const initial = await notifee.getInitialNotification();
  if (initial) emitOpen(initial.notification);
}

function subscribeToOpen(listener) {
  openListeners.add(listener);
  emitPendingOpen();
  emitInitialOpen();
  return () => {
    openListeners.delete(listener);
  };
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) emitOpen(detail.notification);
}

/** Notifee requires its background handler to be registered before the app is. */
export function listenToNotificationPresses() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

export const notifier = {getPermission, requestPermission, show, subscribeToOpen};
