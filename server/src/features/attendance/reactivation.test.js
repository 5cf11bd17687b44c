import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

/** Joined on Monday 1 March, deactivated on the 2nd and reactivated on the 4th. Today is the 5th. */
async function createReactivatedEmployee() {
  const organisation = await createOrganisation(server);
  const {admin} = organisation;
  const employee = await createEmployee(server, organisation);
  server.clock.setTime('2027-03-02T09:00Z');
  await unwrapBody(admin.api.post(`/employees/${employee.id}/deactivate`));
  server.clock.setTime('2027-03-04T09:00Z');
  await unwrapBody(admin.api.post(`/employees/${employee.id}/reactivate`));
  server.clock.setTime('2027-03-05T09:00Z');
  return {admin, employee};
}

describe('a reactivated employee', () => {
  test('is not absent on the days of their deactivation', async () => {
    const {admin, employee} = await createReactivatedEmployee();

    const {body} = await admin.api.get('/attendance/months/2027-03', {personId: employee.id});

    const statuses = body.days.slice(0, 5).map(day => day.status);
    expect(statuses).toEqual(['absent', 'none', 'none', 'absent', 'not_in']);
  });

  test.each([
    ['2027-03-01', true],
    ['2027-03-03', false],
    ['2027-03-04', true],
  ])('is on the sheet of %s: %s', async (date, expected) => {
    const {admin, employee} = await createReactivatedEmployee();

    const {body} = await admin.api.get(`/attendance/sheet/days/${date}`);

    expect(body.items.some(({person}) => person.id === employee.id)).toBe(expected);
  });
});
