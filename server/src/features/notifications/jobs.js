import {renderEmail} from '../../platform/mail/renderEmail.js';
import {addDuration} from '../../platform/time.js';
import {deleteNotificationsBefore, findUndeliveredNotification, setDeliveredAt} from './queries.js';

export const EMAIL_FALLBACK_JOB = 'send-notification-email';
const RETENTION_DAYS = 180;
const ACTION_LABELS = {en: 'Open Portico', es: 'Abrir Portico'};

async function sendFallbackEmail({database, mailer, clock, config}, {notificationId}) {
  const notification = await findUndeliveredNotification(database, notificationId);
  if (!notification) return;
  const {personId, email, language, texts} = notification;
  await mailer.sendMail(
    renderEmail({
      to: email,
      language,
      title: texts[language].title,
      paragraphs: [texts[language].body],
      action: {label: ACTION_LABELS[language], url: `${config.publicUrl}/notifications`},
    }),
  );
  await setDeliveredAt(database, personId, notificationId, clock.now());
}

function deleteOldNotifications({database, clock}) {
  return deleteNotificationsBefore(database, addDuration(clock.now(), {days: -RETENTION_DAYS}));
}

export const jobs = [
  {name: EMAIL_FALLBACK_JOB, run: sendFallbackEmail},
  {name: 'delete-old-notifications', cron: '15 2 * * *', run: deleteOldNotifications},
];
