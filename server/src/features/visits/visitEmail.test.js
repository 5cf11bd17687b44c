import QRCode from 'qrcode';
import {describe, expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {approveRequest, rejectRequest} from '../../../../test/factories/approvals.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {
  cancelVisit,
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
  rescheduleVisit,
} from '../../../../test/factories/visits.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function sendEmailsTo({email}) {
  await server.runQueuedJobs();
  return server.mailer.listMessagesTo(email);
}

async function readApprovalAttachment(visit, filename) {
  const {attachments} = (await sendEmailsTo(visit.visitor)).at(-1);
  return attachments.find(attachment => attachment.filename === filename).content;
}

describe.each([
  {en: 'Visit requested', es: 'Visita solicitada', act: () => {}},
  {
    en: 'Visit approved',
    es: 'Visita aprobada',
    act: ({id, host}) => approveRequest(host, 'visit', id),
  },
  {
    en: 'Visit not approved',
    es: 'Visita no aprobada',
    act: ({id, host}) => rejectRequest(host, 'visit', id),
  },
  {
    en: 'Visit rescheduled',
    es: 'Visita reprogramada',
    act: visit => rescheduleVisit(visit.visitor, visit),
  },
  {en: 'Visit cancelled', es: 'Visita cancelada', act: visit => cancelVisit(visit.host, visit)},
  {
    en: 'Visit needs approval again',
    es: 'La visita necesita otra aprobación',
    async act({id, host, visitor}) {
      await approveRequest(host, 'visit', id);
      await enrolFace(visitor);
    },
  },
  {
    en: 'Visit expired',
    es: 'Visita caducada',
    async act() {
      server.clock.advanceTime({hours: 2});
      await server.runScheduledJob('finish-ended-visits');
    },
  },
])('$en', ({act, ...titles}) => {
  test.each(['en', 'es'])("is sent in the visitor's language, %s", async language => {
    const visitor = await createVisitor(server, {language});
    const visit = await createPendingVisit(server, await createOrganisation(server), {visitor});

    await act(visit);

    expect((await sendEmailsTo(visitor)).at(-1).subject).toBe(`${titles[language]}: Northwind`);
  });
});

test("an email gives the time in the site's time zone", async () => {
  const organisation = await createOrganisation(server, {timeZone: 'Asia/Kolkata'});

  const {visitor} = await createPendingVisit(server, organisation);

  expect((await sendEmailsTo(visitor)).at(-1).text).toContain(
    'Mon 1 Mar, 14:50–15:50 (Asia/Kolkata)',
  );
});

test("the approval holds the visit's QR code", async () => {
  const visit = await createApprovedVisit(server, await createOrganisation(server));

  const image = await readApprovalAttachment(visit, 'qr-card.png');

  expect(image).toEqual(await QRCode.toBuffer(visit.qrPayload, {width: 480}));
});

test("the approval holds a calendar file with the visit's times", async () => {
  const visit = await createApprovedVisit(server, await createOrganisation(server));

  const calendarFile = await readApprovalAttachment(visit, 'visit.ics');

  expect(calendarFile).toContain('DTSTART:20270301T092000Z\r\nDTEND:20270301T102000Z');
});

test('no QR code is sent for a visit that was cancelled while its email was queued', async () => {
  const visit = await createApprovedVisit(server, await createOrganisation(server));

  await cancelVisit(visit.visitor, visit);

  const subjects = (await sendEmailsTo(visit.visitor)).map(message => message.subject);
  expect(subjects).not.toContain('Visit approved: Northwind');
});
