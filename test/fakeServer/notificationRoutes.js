import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

const describeNotification = ({personId, ...notification}) => notification;

export function notifyPerson(fake, personId, {kind, category, title, body, target = null}) {
  const {notifications} = fake.state;
  const notification = {
    id: fake.createId(),
    sequenceNumber: notifications.length + 1,
    personId,
    kind,
    category,
    title,
    body,
    target,
    createdAt: fake.clock.now(),
    readAt: null,
  };
  notifications.unshift(notification);
  fake.emitToPerson(personId, SOCKET_EVENTS.notification, describeNotification(notification));
}

export function registerNotificationRoutes(fake) {
  const notifications = [];
  fake.state.notifications = notifications;
  const listUnread = actor => filterRecords(notifications, {personId: actor.id, readAt: null});

  fake.addRoute('GET /notifications', 'account', ({actor}) =>
    buildSinglePage(filterRecords(notifications, {personId: actor.id}).map(describeNotification)),
  );

  fake.addRoute('GET /notifications/unread-count', 'account', ({actor}) => ({
    unreadCount: listUnread(actor).length,
  }));

  fake.addRoute('POST /notifications/read-all', 'account', ({actor}) => {
    for (const notification of listUnread(actor)) notification.readAt = fake.clock.now();
  });

  fake.addRoute('POST /notifications/:id/read', 'account', ({actor, params}) => {
    getRecord(notifications, {id: params.id, personId: actor.id}).readAt ??= fake.clock.now();
  });
}
