import {createEmployee, createOrganisation} from '../factories/accounts.js';
import {approveRequest} from '../factories/approvals.js';
import {
  createLocation,
  createRegularisation,
  markAttendance,
  markAttendanceAt,
  recordShift,
  submitCorrection,
  submitRegularisation,
} from '../factories/attendance.js';
import {createEnrolledEmployee, FACE_RESULTS} from '../factories/face.js';
import {createApprovedLeave, createHoliday} from '../factories/leave.js';
import {setUpContractSuite} from './contractSuite.js';

const testContract = setUpContractSuite();

async function setUpEmployee(server) {
  const organisation = await createOrganisation(server);
  const {admin} = organisation;
  const employee = await createEnrolledEmployee(server, organisation, {managerId: admin.id});
  return {organisation, admin, employee};
}

testContract('refused marks', async server => {
  const {organisation, employee} = await setUpEmployee(server);
  const colleague = await createEmployee(server, organisation);
  await colleague.api.post('/attendance/precheck', createLocation());
  for (const overrides of [
    createLocation(2000),
    {accuracyM: 101},
    {isMocked: true},
    {punchType: 'out'},
  ]) {
    await markAttendance(employee, overrides);
  }
  server.faceEngine.setResult(FACE_RESULTS.spoof);
  await markAttendance(employee);
  await employee.api.get('/attendance/today');
});

testContract('a night shift', async server => {
  const {employee} = await setUpEmployee(server);
  await markAttendanceAt(server, employee, '2027-03-01T22:00Z');
  await markAttendanceAt(server, employee, '2027-03-01T22:10Z');
  server.clock.setTime('2027-03-02T06:00Z');
  await employee.api.post('/attendance/precheck', createLocation());
  await markAttendance(employee, {punchType: 'out'});
  await employee.api.get('/attendance/today');
});

testContract('history, sheets and a correction', async server => {
  const {organisation, admin, employee} = await setUpEmployee(server);
  await createHoliday(organisation);
  await createApprovedLeave(organisation, employee);
  await recordShift(server, employee, '2027-03-01T09:00Z', '2027-03-01T18:00Z');
  await submitCorrection(admin, employee, {date: '2027-03-01'});
  await employee.api.get('/attendance/months/2027-03');
  await admin.api.get('/attendance/days/2027-03-01', {personId: employee.id});
  await admin.api.get('/attendance/team', {date: '2027-03-01'});
  await admin.api.get('/attendance/sheet/days/2027-03-01');
  await admin.api.get('/attendance/sheet/months/2027-03');
  await admin.api.get('/attendance/totals', {from: '2027-03-01', to: '2027-03-31'});
});

testContract('a regularisation from suggestion to approval', async server => {
  const {admin, employee} = await setUpEmployee(server);
  await recordShift(server, employee, '2027-03-01T09:00Z');
  server.clock.setTime('2027-03-03T09:00Z');
  await employee.api.get('/regularisations/suggestions');
  const {id} = await createRegularisation(employee, {date: '2027-03-01'});
  await submitRegularisation(employee, {date: '2027-03-01'});
  await admin.api.get('/approvals', {subject: 'regularisation'});
  await admin.api.get(`/approvals/regularisation/${id}`);
  await approveRequest(admin, 'regularisation', id);
  await employee.api.get(`/regularisations/${id}`);
  await employee.api.get('/attendance/days/2027-03-01');
});

testContract('a cancelled regularisation', async server => {
  const {employee} = await setUpEmployee(server);
  const {id} = await createRegularisation(employee);
  await employee.api.post(`/regularisations/${id}/cancel`);
  await employee.api.post(`/regularisations/${id}/cancel`);
  await employee.api.get('/regularisations');
});
