import createCalendar from 'ical-generator';
import QRCode from 'qrcode';
import {renderEmail} from '../../platform/mail/renderEmail.js';
import {findPerson} from '../people/queries.js';
import {createQrPayload} from './qrPayload.js';
import {findVisit} from './queries.js';
import {formatVisitTime, OUTCOME_TEXTS} from './visitTexts.js';

export const VISIT_EMAIL_JOB = 'send-visit-email';
const QR_CONTENT_ID = 'qr-card';
const QR_WIDTH_PIXELS = 480;
const LABELS = {
  en: {host: 'Meeting', openVisit: 'Open the visit', qrCard: 'QR card', event: 'Visit to'},
  es: {host: 'Cita con', openVisit: 'Abrir la visita', qrCard: 'Tarjeta QR', event: 'Visita a'},
};

function createCalendarFile(visit, {language, url, currentTime}) {
  const labels = LABELS[language];
  const calendar = createCalendar({prodId: {company: 'Portico', product: 'Visits'}});
  // The same id with a higher sequence replaces the entry of an earlier approval.
  calendar.createEvent({
    id: visit.id,
    sequence: visit.rescheduleCount,
    stamp: currentTime,
    start: visit.start,
    end: visit.end,
    summary: `${labels.event} ${visit.organisationName}`,
    description: `${labels.host} ${visit.hostName}: ${visit.purpose}`,
    location: visit.siteName,
    url,
  });
  return {filename: 'visit.ics', contentType: 'text/calendar', content: calendar.toString()};
}

async function createCardParts({encryption, clock}, visit, {language, url}) {
  const qrImage = await QRCode.toBuffer(createQrPayload(encryption, visit), {
    width: QR_WIDTH_PIXELS,
  });
  return {
    image: {cid: QR_CONTENT_ID, alt: LABELS[language].qrCard},
    attachments: [
      {filename: 'qr-card.png', cid: QR_CONTENT_ID, content: qrImage},
      createCalendarFile(visit, {language, url, currentTime: clock.now()}),
    ],
  };
}

/** Sends nothing once the visit has left `status`, because a later email supersedes this one. */
export async function sendVisitEmail(context, {visitId, status, outcome}) {
  const {database, mailer, config} = context;
  const visit = await findVisit(database, visitId);
  if (visit?.status !== status || !visit.visitorId) return;

  const {email, language} = await findPerson(database, visit.visitorId);
  const labels = LABELS[language];
  const {title, advice} = OUTCOME_TEXTS[outcome][language];
  const url = `${config.publicUrl}/visits/${visit.id}`;
  const hostText = visit.hostName && `${labels.host} ${visit.hostName}`;
  await mailer.sendMail(
    renderEmail({
      to: email,
      language,
      title: `${title}: ${visit.organisationName}`,
      paragraphs: [
        `${formatVisitTime(visit, language)} (${visit.timeZone})`,
        [visit.siteName, hostText].filter(Boolean).join(' · '),
        advice,
      ],
      action: {label: labels.openVisit, url},
      ...(outcome === 'approved' && (await createCardParts(context, visit, {language, url}))),
    }),
  );
}
