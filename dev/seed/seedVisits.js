import {approveRequest} from '../../test/factories/approvals.js';
import {checkAtGate, createPairedKiosk} from '../../test/factories/gate.js';
import {bookVisit, createVisitor, getVisit, submitGovId} from '../../test/factories/visits.js';
import {drawDocument} from '../../test/idDocuments/drawDocument.js';
import {unwrapBody} from '../../test/support/apiClient.js';
import {SILHOUETTE_JPEG} from '../standIns/silhouetteJpeg.js';
import {UNVERIFIED_VISITOR, VISITORS} from './demoPeople.js';

/** A plan with `gateCheck` arrives at its start; one with `hasLeft` checks out at its end. */
function listVisitPlans(
  {calendar, organisation: {admin}, teams},
  [daniel, lena, tomas, mei, samuel],
) {
  const {manager, reports} = teams[0];
  const onDay = (offset, hour) => ({
    start: calendar.getInstant(offset, hour),
    end: calendar.getInstant(offset, hour + 1),
  });
  const fromNow = minutes => ({
    start: calendar.getSlotFromNow(minutes),
    end: calendar.getSlotFromNow(minutes + 180),
  });
  const manualReading = {tempC: 36.5, temperatureSource: 'manual'};
  return [
    {
      visitor: daniel,
      host: manager,
      ...onDay(-6, 15),
      purpose: 'Product demo',
      gateCheck: {tempC: 36.6},
      hasLeft: true,
    },
    {
      visitor: mei,
      host: admin,
      ...onDay(-2, 10),
      purpose: 'Freight tender',
      gateCheck: {tempC: 36.9},
      hasLeft: true,
    },
    {
      visitor: tomas,
      host: admin,
      ...fromNow(-60),
      purpose: 'Lift inspection',
      gateCheck: manualReading,
    },
    {
      visitor: lena,
      host: manager,
      ...fromNow(-30),
      purpose: 'Annual audit',
      gateCheck: {tempC: 38.1},
    },
    {
      visitor: mei,
      host: reports[0],
      ...fromNow(0),
      purpose: 'Warehouse walk-through',
      gateCheck: {tempC: 36.8},
    },
    {visitor: daniel, host: admin, ...onDay(1, 15), purpose: 'Contract review'},
    {visitor: daniel, host: admin, ...onDay(8, 11), purpose: 'Contract signing', isPending: true},
    {visitor: samuel, host: admin, ...onDay(3, 9), purpose: 'Lease renewal', isPending: true},
  ];
}

async function seedVisit(server, {calendar, organisation, securityOfficer}, kiosk, plan) {
  const {visitor, host, start, end, purpose} = plan;
  server.clock.setTime(calendar.getInstant(plan.hasLeft ? -8 : -1, 9, 41));
  const {id} = await bookVisit(visitor, organisation, {hostId: host.id, start, end, purpose});
  if (plan.isPending) return;
  await approveRequest(host, 'visit', id);
  await approveRequest(securityOfficer, 'visit', id);
  if (!plan.gateCheck) return;
  server.clock.setTime(start);
  await checkAtGate(kiosk, await getVisit(visitor, id), plan.gateCheck);
  if (!plan.hasLeft) return;
  server.clock.setTime(end);
  await unwrapBody(host.api.post(`/visits/${id}/check-out`));
}

/** The surname on the scan differs from the profile's, so an admin has to review it. */
async function createUnverifiedVisitor(server) {
  const idNumber = 'P5172846';
  const visitor = await createVisitor(server, {...UNVERIFIED_VISITOR, idStatus: null});
  const scan = await drawDocument({
    title: 'SPECIMEN PASSPORT',
    fields: ['Surname: REID', 'Given names: SAMUEL', `Number: ${idNumber}`, 'Expiry: 30 JUN 2035'],
    portrait: SILHOUETTE_JPEG,
  });
  await submitGovId(server, visitor, {status: 'manual_review', idNumber, images: [scan]});
  return visitor;
}

export async function seedVisits(server, demo) {
  server.clock.setTime(demo.calendar.getInstant(-10, 9));
  const kiosk = await createPairedKiosk(server, demo.organisation);
  const visitors = [];
  for (const profile of VISITORS) visitors.push(await createVisitor(server, profile));
  visitors.push(await createUnverifiedVisitor(server));
  for (const plan of listVisitPlans(demo, visitors)) await seedVisit(server, demo, kiosk, plan);
}
