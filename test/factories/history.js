import {SILHOUETTE_JPEG} from '../../dev/standIns/silhouetteJpeg.js';
import {INITIAL_TEST_TIME} from '../support/testClock.js';
import {createOrganisation} from './accounts.js';
import {createActivity} from './activities.js';
import {recordShift} from './attendance.js';
import {createEnrolledEmployee} from './face.js';
import {checkAtGate, createPairedKiosk} from './gate.js';
import {createApprovedLeave} from './leave.js';
import {createApprovedVisit, createVisitor} from './visits.js';

/** Gives an organisation one record in every dataset. The employee hosts the visit. */
export async function addHistory(server, organisation, overrides = {}) {
  const employee = await createEnrolledEmployee(server, organisation, {
    employeeNumber: '007',
    managerId: organisation.admin.id,
    ...overrides.employee,
  });
  await recordShift(server, employee, '2027-02-25T09:02:00Z', '2027-02-25T17:32:00Z');
  server.clock.setTime(INITIAL_TEST_TIME);
  const leaveRequest = await createApprovedLeave(organisation, employee, overrides.leave);
  const activity = await createActivity(employee, {photo: SILHOUETTE_JPEG, ...overrides.activity});
  const visitor = await createVisitor(server, overrides.visitor);
  const visit = await createApprovedVisit(server, organisation, {
    visitor,
    host: employee,
    ...overrides.visit,
  });
  const kiosk = await createPairedKiosk(server, organisation);
  await checkAtGate(kiosk, visit);
  return {
    organisation,
    admin: organisation.admin,
    employee,
    leaveRequest,
    activity,
    visitor,
    visit,
    kiosk,
  };
}

export async function createHistory(server, overrides = {}) {
  return addHistory(server, await createOrganisation(server, overrides.organisation), overrides);
}
