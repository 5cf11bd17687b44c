import {createOrganisation} from './accounts.js';
import {recordShift} from './attendance.js';
import {createEnrolledEmployee} from './face.js';
import {createApprovedLeave, createHoliday} from './leave.js';

const SHIFTS = [
  ['2027-03-01', '09:02', '17:45'],
  ['2027-03-02', '08:51', '18:10'],
  ['2027-03-03', '09:40', null],
  ['2027-03-04', '09:05', '17:02'],
  ['2027-03-05', '08:58', '15:30'],
  ['2027-03-11', '09:00', '17:30'],
  ['2027-03-15', '08:47', '17:20'],
  ['2027-03-16', '09:12', '18:05'],
];

/**
 * An employee who reports to the admin, with the clock at 09:00 on Wednesday 17 March. 3 March is
 * partial, 8 and 9 are leave, 10 is absent and 12 is a holiday; the other working days are present.
 */
export async function createAttendanceHistory(server) {
  const organisation = await createOrganisation(server);
  const {admin} = organisation;
  const employee = await createEnrolledEmployee(server, organisation, {
    managerId: admin.id,
    employeeNumber: 'E-1042',
  });
  await createHoliday(organisation, {date: '2027-03-12', name: 'Founders’ Day'});
  await createApprovedLeave(organisation, employee, {from: '2027-03-08', to: '2027-03-09'});
  for (const [date, inTime, outTime] of SHIFTS) {
    await recordShift(server, employee, `${date}T${inTime}Z`, outTime && `${date}T${outTime}Z`);
  }
  server.clock.setTime('2027-03-17T09:00Z');
  return {organisation, admin, employee};
}
