import {describe, expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {getAttendanceDay} from '../../../../test/factories/attendance.js';
import {
  createApprovedLeave,
  createHoliday,
  createLeaveRequest,
  getLeaveRequest,
  setWorkingDays,
} from '../../../../test/factories/leave.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6];
const FIRST_MONDAY = '2027-03-01';

/** Worked Monday to Friday until Tuesday 9 March, and Tuesday to Saturday since. Today is the 17th. */
async function createOrganisationWithChangedWeek() {
  const organisation = await createOrganisation(server);
  server.clock.setTime('2027-03-10T09:00Z');
  await setWorkingDays(organisation, TUESDAY_TO_SATURDAY);
  server.clock.setTime('2027-03-17T09:00Z');
  return organisation;
}

describe('after a change of the working week', () => {
  test.each([
    ['a Saturday before it', '2027-03-06', 'day_off'],
    ['a Monday before it', '2027-03-08', 'absent'],
    ['a Saturday after it', '2027-03-13', 'absent'],
    ['a Monday after it', '2027-03-15', 'day_off'],
  ])('%s, %s, has the status %s', async (_description, date, status) => {
    const {admin} = await createOrganisationWithChangedWeek();

    expect(await getAttendanceDay(admin, date)).toMatchObject({status});
  });

  test('a week that is replaced on the day it was set applies to no date', async () => {
    const organisation = await createOrganisationWithChangedWeek();

    await setWorkingDays(organisation, [7]);
    await setWorkingDays(organisation, [1]);

    const {body} = await organisation.admin.api.get('/leave-calendar', {month: '2027-03'});
    expect(body.pastWorkingWeeks).toEqual([
      {lastDate: '2027-03-09', workingDays: [1, 2, 3, 4, 5]},
      {lastDate: '2027-03-16', workingDays: TUESDAY_TO_SATURDAY},
    ]);
  });

  test('backdated leave is charged under the earlier week', async () => {
    const {admin} = await createOrganisationWithChangedWeek();

    const request = await createLeaveRequest(admin, {from: FIRST_MONDAY, to: '2027-03-02'});

    expect(request.days).toBe(2);
  });

  test('removing a past holiday recounts leave under the earlier week', async () => {
    const organisation = await createOrganisationWithChangedWeek();
    const {admin} = organisation;
    const holiday = await createHoliday(organisation, {date: FIRST_MONDAY});
    const {id} = await createApprovedLeave(organisation, admin, {
      from: FIRST_MONDAY,
      to: '2027-03-02',
    });

    await admin.api.delete(`/holidays/${holiday.id}`);

    expect(await getLeaveRequest(admin, id)).toMatchObject({days: 2});
  });

  test("the overview's trend keeps the working days of the earlier week", async () => {
    const {admin} = await createOrganisationWithChangedWeek();

    const {body} = await admin.api.get('/overview');

    expect(body.trend.map(day => day.date)).toContain('2027-03-08');
  });
});

test("a working week set on the organisation's first day replaces the default", async () => {
  const organisation = await createOrganisation(server);
  await setWorkingDays(organisation, TUESDAY_TO_SATURDAY);

  const saturdayRequest = await createLeaveRequest(organisation.admin, {from: '2027-02-27'});

  expect(saturdayRequest.days).toBe(1);
});
