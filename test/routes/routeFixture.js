import {SILHOUETTE_JPEG} from '../../dev/standIns/silhouetteJpeg.js';
import {
  createEmail,
  createInvitation,
  createOrganisation,
  listNotifications,
  signInAs,
} from '../factories/accounts.js';
import {createApprover, setApprovalChain} from '../factories/approvals.js';
import {createLocation, createRegularisation, markAttendance} from '../factories/attendance.js';
import {
  createDuplicateEnrolment,
  createFrames,
  FACE_RESULTS,
  grantConsent,
} from '../factories/face.js';
import {createHistory} from '../factories/history.js';
import {createApiKey, createWebhook} from '../factories/integrations.js';
import {createHoliday, createLeaveRequest, createLeaveType} from '../factories/leave.js';
import {blockVisitor, bookVisit, createVisitor} from '../factories/visits.js';
import {unwrapBody} from '../support/apiClient.js';
import {ROUTE_TABLE} from './routeTable.js';

// No job runs in these tests, so nothing is sent to it.
const WEBHOOK_URL = 'https://hooks.example.test/events';
const PATH_PARAMETERS = {subject: 'leave', month: '2027-02', date: '2027-02-25'};

// Valid for every route, because each route ignores the fields that it does not know.
const COMMON_INPUT = {
  ...createLocation(),
  name: 'Depot',
  adminName: 'Ana Ruiz',
  phone: '+44 7700 900123',
  company: 'Brightline Ltd',
  timeZone: 'UTC',
  tempLimitC: 38,
  radiusM: 100,
  decision: 'approved',
  comment: 'Checked',
  levels: [{kind: 'manager'}],
  from: '2027-04-05',
  to: '2027-04-05',
  month: '2027-03',
  date: '2027-02-23',
  yearlyDays: 5,
  workingDays: [1, 2, 3, 4],
  inTime: '09:00',
  outTime: '17:00',
  reason: 'Forgot',
  title: 'Stock count',
  idType: 'passport',
  idNumber: 'L898902C3',
  start: '2027-03-10T09:00:00Z',
  end: '2027-03-10T10:00:00Z',
  purpose: 'Audit',
  pairingCode: 'ABCDEFGH',
  deviceId: 'tablet',
  tempC: 36.8,
  temperatureSource: 'manual',
  scopes: ['leave:read'],
  url: WEBHOOK_URL,
  eventTypes: ['gate.denied'],
  search: 'ar',
};

async function getFirstItem(person, path) {
  return (await unwrapBody(person.api.get(path))).items[0];
}

async function createSecurityRecords(server, {organisation, admin, employee}) {
  const {original: lockedEmployee} = await createDuplicateEnrolment(server, organisation);
  server.faceEngine.setResult(FACE_RESULTS.spoof);
  for (let count = 0; count < 5; count += 1) await markAttendance(lockedEmployee);
  server.faceEngine.reset();
  const laptopSession = await signInAs(server, employee.email, {deviceId: 'laptop'});
  await unwrapBody(laptopSession.api.post('/face/webcam-request'));
  await unwrapBody(employee.api.post('/face/reset-request'));
  return {
    lockedEmployee,
    attempt: await getFirstItem(admin, '/security/attempts'),
    duplicate: await getFirstItem(admin, '/security/duplicates'),
    webcam: await getFirstItem(admin, '/security/webcams'),
    deletionRequest: await unwrapBody(lockedEmployee.api.post('/me/deletion-request')),
  };
}

async function createVisitorRecords(server, {organisation, visitor}) {
  const unverifiedVisitor = await createVisitor(server, {idStatus: 'manual_review'});
  await bookVisit(unverifiedVisitor, organisation);
  return {
    govId: unverifiedVisitor.govId,
    block: await blockVisitor(organisation, unverifiedVisitor),
    invitation: await createInvitation(organisation, {email: visitor.email}),
  };
}

/** One caller of each kind, and one record of each kind in the organisation of `admin`. */
export async function createRouteFixture(server) {
  const history = await createHistory(server);
  const {organisation, admin, employee, visitor, visit, activity, kiosk} = history;
  const approver = await createApprover(server, organisation);
  const {admin: otherAdmin} = await createOrganisation(server);
  const apiKey = await createApiKey(server, organisation);
  await setApprovalChain(organisation, 'leave', [[approver]]);
  for (const person of [admin, approver, otherAdmin]) await grantConsent(person);

  const nobody = {api: server.createClient()};
  return {
    callers: {nobody, visitor, employee, approver, admin, otherAdmin, kiosk, apiKey},
    records: {
      ...(await createSecurityRecords(server, history)),
      ...(await createVisitorRecords(server, history)),
      organisation,
      site: organisation.site,
      employee,
      visitor,
      visit,
      activity,
      kiosk,
      apiKey,
      pendingLeave: await createLeaveRequest(employee, {from: '2027-03-22'}),
      leaveType: await createLeaveType(organisation),
      holiday: await createHoliday(organisation),
      regularisation: await createRegularisation(employee),
      webhook: await createWebhook(organisation, WEBHOOK_URL),
      notification: (await listNotifications(employee))[0],
    },
  };
}

export function getReferences({records}) {
  return {siteId: records.site.id, personId: records.employee.id};
}

function createUpload(field) {
  const files = {frames: createFrames(), images: SILHOUETTE_JPEG, file: Buffer.from('name,email')};
  return {[field]: files[field]};
}

/** A valid request for `api.request`, unless `overrides` makes it invalid. */
export function buildRequest(fixture, route, overrides) {
  const {records} = fixture;
  const {record, upload, input: routeInput, needsReferences} = ROUTE_TABLE[route];
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(
    /:(\w+)/g,
    (_match, name) => PATH_PARAMETERS[name] ?? records[record].id,
  );
  const input = {
    ...COMMON_INPUT,
    email: createEmail(),
    code: records.organisation.code,
    typeId: records.leaveType.id,
    hostId: records.employee.id,
    visitorId: records.visitor.id,
    qrPayload: records.visit.qrPayload,
    ...(needsReferences && getReferences(fixture)),
    ...routeInput,
    ...overrides,
  };
  if (method === 'GET') return {method, path, query: input};
  return upload
    ? {method, path, form: {...createUpload(upload), ...input}}
    : {method, path, body: input};
}
