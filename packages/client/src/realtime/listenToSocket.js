import {DATA_TOPICS, SOCKET_EVENTS} from '@portico/domain/realtime';
import {api} from '../api/index.js';
import {selectIsAppActive} from '../network/useDeviceListeners.js';
import {createTopicThrottle} from './createTopicThrottle.js';

/** Resolves to whether the person could see the notification. */
async function showNotification(notification, isAppActive, {notifier, toast}) {
  if (await notifier.show(notification)) return true;
  if (!isAppActive) return false;
  toast.show({tone: 'primary', title: notification.title, message: notification.body});
  return true;
}

/** A thunk that handles the socket's events and returns a function that closes it. */
export function listenToSocket(socket) {
  return (dispatch, getState, services) => {
    const staleTopics = createTopicThrottle(topics => dispatch(api.util.invalidateTags(topics)));
    let hasMissedEvents = false;

    socket.on('connect', () => {
      if (hasMissedEvents) staleTopics.add(DATA_TOPICS);
      hasMissedEvents = false;
    });
    socket.on('connect_error', () => {
      hasMissedEvents = true;
    });
    socket.on('disconnect', reason => {
      hasMissedEvents = true;
      // The server closes the sockets of a revoked session; the refetch then gets its 401.
      if (reason === 'io server disconnect') staleTopics.add(['Me']);
    });
    socket.on(SOCKET_EVENTS.dataChanged, staleTopics.add);
    socket.on(SOCKET_EVENTS.notification, async notification => {
      staleTopics.add(['Notifications']);
      const wasShown = await showNotification(
        notification,
        selectIsAppActive(getState()),
        services,
      );
      // The server emails a notification that no client acknowledges.
      if (wasShown) socket.emit(SOCKET_EVENTS.notificationAck, notification.id);
    });

    return function closeSocket() {
      socket.disconnect();
      staleTopics.cancel();
    };
  };
}
