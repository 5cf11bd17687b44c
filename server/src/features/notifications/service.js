import {NOTIFICATION_ACK_TIMEOUT_SECONDS} from '@portico/domain/notifications';
import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {isUuid} from '@portico/domain/validation';
import {assertFound} from '../../platform/database/assertFound.js';
import {listAdminIds} from '../people/queries.js';
import {EMAIL_FALLBACK_JOB} from './jobs.js';
import {insertNotifications, setAllReadAt, setDeliveredAt, setReadAt} from './queries.js';

/**
 * Adds a notification to each person's inbox. Unless they muted its category, it is also sent over
 * the socket after the commit, and by email if no client acknowledges it.
 *
 * `notification` is `{kind, category, texts: {[language]: {title, body}}, target?,
 * mentionedPersonIds?, hasOwnEmail?}`. `mentionedPersonIds` lists everyone whom the texts name or
 * quote. `hasOwnEmail` skips the fallback when the caller sends a fuller email.
 */
export async function notifyPeople(context, db, personIds, notification) {
  const {kind, category, texts, target = null, hasOwnEmail} = notification;
  const createdAt = context.clock.now();
  const recipients = await insertNotifications(db, personIds, notification, createdAt);
  const unmutedRecipients = recipients.filter(recipient => !recipient.isMuted);

  if (!hasOwnEmail) {
    const dataList = unmutedRecipients.map(({id}) => ({notificationId: id}));
    await context.jobs.enqueue(db, EMAIL_FALLBACK_JOB, dataList, {
      delaySeconds: NOTIFICATION_ACK_TIMEOUT_SECONDS,
    });
  }
  db.afterCommit(() => {
    for (const {id, personId, language} of unmutedRecipients) {
      const payload = {id, kind, category, ...texts[language], target, createdAt, readAt: null};
      context.realtime.emitToPeople([personId], SOCKET_EVENTS.notification, payload);
    }
  });
  context.realtime.publishChange(db, {topics: ['Notifications'], personIds});
}

export async function notifyAdmins(context, db, orgId, notification) {
  await notifyPeople(context, db, await listAdminIds(db, orgId), notification);
}

export async function acknowledgeNotification({database, clock}, personId, notificationId) {
  if (typeof notificationId !== 'string' || !isUuid(notificationId)) return;
  await setDeliveredAt(database, personId, notificationId, clock.now());
}

export function markNotificationRead({transact, realtime, clock, actor}, notificationId) {
  return transact(async db => {
    assertFound(await setReadAt(db, actor.id, notificationId, clock.now()), 'notification');
    realtime.publishChange(db, {topics: ['Notifications'], personIds: [actor.id]});
  });
}

export function markAllNotificationsRead({transact, realtime, clock, actor}) {
  return transact(async db => {
    await setAllReadAt(db, actor.id, clock.now());
    realtime.publishChange(db, {topics: ['Notifications'], personIds: [actor.id]});
  });
}
