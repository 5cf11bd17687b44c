import {describe, expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {
  applyForLeave,
  createApprovedLeave,
  createHoliday,
  createLeaveType,
  getLeaveBalance,
  getLeaveRequest,
  setWorkingDays,
} from '../../../../test/factories/leave.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

/** The admin has approved Annual leave from Monday 1 to Friday 5 March. */
async function createOrganisationWithLeave() {
  const organisation = await createOrganisation(server);
  const {admin} = organisation;
  const request = await createApprovedLeave(organisation, admin, {
    from: '2027-03-01',
    to: '2027-03-05',
  });
  return {organisation, admin, request};
}

describe('leave types', () => {
  test('a new organisation has three', async () => {
    const {admin} = await createOrganisation(server);

    const {body} = await admin.api.get('/leave-types');

    expect(body.items.map(({name}) => name)).toEqual(['Annual', 'Sick', 'Casual']);
  });

  test('a name that differs only in case returns 409 LEAVE_TYPE_NAME_TAKEN', async () => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.post('/leave-types', {name: 'annual', yearlyDays: 5});

    expect(getErrorOutcome(response)).toEqual([409, 'LEAVE_TYPE_NAME_TAKEN']);
  });

  test.each([-1, 2.3, 367, 'many'])('yearlyDays of %j returns 400', async yearlyDays => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.post('/leave-types', {name: 'Study', yearlyDays});

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
  });

  test('the 31st active type returns 422 LEAVE_TYPE_LIMIT_REACHED', async () => {
    const organisation = await createOrganisation(server);
    for (let count = 4; count <= 30; count += 1) {
      await createLeaveType(organisation, {name: `Type ${count}`});
    }

    const response = await organisation.admin.api.post('/leave-types', {
      name: 'Study',
      yearlyDays: 1,
    });

    expect(getErrorOutcome(response)).toEqual([422, 'LEAVE_TYPE_LIMIT_REACHED']);
  });

  test('a change of yearlyDays changes the balance', async () => {
    const {admin, request} = await createOrganisationWithLeave();

    await admin.api.put(`/leave-types/${request.typeId}`, {name: 'Annual', yearlyDays: 22.5});

    expect(await getLeaveBalance(admin)).toMatchObject({remainingDays: 17.5});
  });

  test('a type without history is deleted', async () => {
    const organisation = await createOrganisation(server);
    const leaveType = await createLeaveType(organisation);

    const response = await organisation.admin.api.delete(`/leave-types/${leaveType.id}`);

    expect(response.body).toEqual({archived: false});
  });

  test('a type with history is archived and its requests stay', async () => {
    const {admin, request} = await createOrganisationWithLeave();

    const response = await admin.api.delete(`/leave-types/${request.typeId}`);

    expect(response.body).toEqual({archived: true});
    expect(await getLeaveRequest(admin, request.id)).toMatchObject({typeName: 'Annual'});
  });

  test('a request for an archived type returns 422 LEAVE_TYPE_ARCHIVED', async () => {
    const {admin, request} = await createOrganisationWithLeave();
    await admin.api.delete(`/leave-types/${request.typeId}`);

    const response = await applyForLeave(admin, {typeId: request.typeId});

    expect(getErrorOutcome(response)).toEqual([422, 'LEAVE_TYPE_ARCHIVED']);
  });

  test('a restored type accepts requests again', async () => {
    const {admin, request} = await createOrganisationWithLeave();
    await admin.api.delete(`/leave-types/${request.typeId}`);

    await admin.api.post(`/leave-types/${request.typeId}/restore`);

    expect((await applyForLeave(admin, {typeId: request.typeId})).status).toBe(200);
  });
});

describe('holidays', () => {
  test('a new holiday on 3 March reduces approved leave for 1 to 5 March to 4 days', async () => {
    const {organisation, admin, request} = await createOrganisationWithLeave();

    await createHoliday(organisation, {date: '2027-03-03'});

    expect(await getLeaveRequest(admin, request.id)).toMatchObject({days: 4});
    expect(await getLeaveBalance(admin)).toMatchObject({remainingDays: 16});
  });

  test('removing a holiday charges its day again', async () => {
    const {organisation, admin, request} = await createOrganisationWithLeave();
    const holiday = await createHoliday(organisation, {date: '2027-03-03'});

    await admin.api.delete(`/holidays/${holiday.id}`);

    expect(await getLeaveRequest(admin, request.id)).toMatchObject({days: 5});
  });

  test('moving a holiday out of a request charges its previous day again', async () => {
    const {organisation, admin, request} = await createOrganisationWithLeave();
    const holiday = await createHoliday(organisation, {date: '2027-03-03'});

    await admin.api.put(`/holidays/${holiday.id}`, {...holiday, date: '2027-03-10'});

    expect(await getLeaveRequest(admin, request.id)).toMatchObject({days: 5});
  });

  test("another organisation's holiday changes nothing", async () => {
    const {admin, request} = await createOrganisationWithLeave();

    await createHoliday(await createOrganisation(server), {date: '2027-03-03'});

    expect(await getLeaveRequest(admin, request.id)).toMatchObject({days: 5});
  });

  test('a second holiday on one date returns 409 HOLIDAY_DATE_TAKEN', async () => {
    const organisation = await createOrganisation(server);
    const {date} = await createHoliday(organisation);

    const response = await organisation.admin.api.post('/holidays', {date, name: 'Founding day'});

    expect(getErrorOutcome(response)).toEqual([409, 'HOLIDAY_DATE_TAKEN']);
  });
});

describe('PUT /working-week', () => {
  test('recounts leave from today on and keeps the days already taken', async () => {
    const {organisation, admin, request} = await createOrganisationWithLeave();
    server.clock.setTime('2027-03-03T09:00:00Z');

    await setWorkingDays(organisation, [2, 3, 4]);

    expect(await getLeaveRequest(admin, request.id)).toMatchObject({days: 4});
  });

  test('returns 400 for a week without working days', async () => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.put('/working-week', {workingDays: []});

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
  });
});

describe('DELETE /organisation', () => {
  test('closes an organisation that has approved and pending leave', async () => {
    const {admin} = await createOrganisationWithLeave();
    await applyForLeave(admin);

    const response = await admin.api.delete('/organisation');

    expect(response.status).toBe(204);
  });
});
