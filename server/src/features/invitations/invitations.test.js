import {describe, expect, test} from 'vitest';
import {
  createEmail,
  createEmployee,
  createInvitation,
  createOrganisation,
  signInAs,
} from '../../../../test/factories/accounts.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {connectTestSocket, waitForEvent} from '../../../../test/support/testSocket.js';

const server = setUpTestServer();

function postInvitation({admin}, overrides) {
  return admin.api.post('/invitations', {email: createEmail(), name: 'Lena Schmidt', ...overrides});
}

describe('POST /invitations', () => {
  test('is announced to an invitee who is signed in', async () => {
    const organisation = await createOrganisation(server);
    const invitee = await signInAs(server);
    const topics = waitForEvent(await connectTestSocket(server, invitee.token), 'dataChanged');

    await createInvitation(organisation, {email: invitee.email});

    expect(await topics).toEqual(['Me']);
  });

  test('emails the invitee', async () => {
    const {email} = await createInvitation(await createOrganisation(server));

    await server.runQueuedJobs();

    expect(server.mailer.listMessagesTo(email)).toMatchObject([
      {subject: 'Join Northwind on Portico'},
    ]);
  });

  test('has no effect on the account until it is accepted', async () => {
    const {id, email} = await createInvitation(await createOrganisation(server));

    const invitee = await signInAs(server, email);

    expect(invitee).toMatchObject({
      orgId: null,
      invitations: [{id, organisationName: 'Northwind'}],
    });
  });

  test('returns 409 ALREADY_INVITED for a second invitation', async () => {
    const organisation = await createOrganisation(server);
    const {email} = await createInvitation(organisation);

    expect(getErrorOutcome(await postInvitation(organisation, {email}))).toEqual([
      409,
      'ALREADY_INVITED',
    ]);
  });

  test('returns 409 ALREADY_MEMBER for an employee', async () => {
    const organisation = await createOrganisation(server);

    const response = await postInvitation(organisation, {email: organisation.admin.email});

    expect(getErrorOutcome(response)).toEqual([409, 'ALREADY_MEMBER']);
  });

  test("returns 409 EMPLOYEE_NUMBER_TAKEN for an employee's number", async () => {
    const organisation = await createOrganisation(server);
    await createEmployee(server, organisation, {employeeNumber: 'E1'});

    const response = await postInvitation(organisation, {employeeNumber: 'E1'});

    expect(getErrorOutcome(response)).toEqual([409, 'EMPLOYEE_NUMBER_TAKEN']);
  });

  test('returns 404 for a managerId of another organisation', async () => {
    const {admin: otherAdmin} = await createOrganisation(server);

    const response = await postInvitation(await createOrganisation(server), {
      managerId: otherAdmin.id,
    });

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('POST /invitations/:id/accept', () => {
  test('makes the invitee an employee with the invited roles', async () => {
    const organisation = await createOrganisation(server);

    const employee = await createEmployee(server, organisation, {roles: ['approver']});

    expect(employee).toMatchObject({
      kind: 'employee',
      orgId: organisation.id,
      roles: ['employee', 'approver'],
    });
  });

  test("returns 404 for another email's invitation", async () => {
    const {id} = await createInvitation(await createOrganisation(server));
    const stranger = await signInAs(server);

    expect((await stranger.api.post(`/invitations/${id}/accept`)).status).toBe(404);
  });

  test('returns 409 ALREADY_EMPLOYEE for a member of another organisation', async () => {
    const {admin} = await createOrganisation(server);
    const {id} = await createInvitation(await createOrganisation(server), {email: admin.email});

    const response = await admin.api.post(`/invitations/${id}/accept`);

    expect(getErrorOutcome(response)).toEqual([409, 'ALREADY_EMPLOYEE']);
  });

  test('returns 404 for a revoked invitation', async () => {
    const organisation = await createOrganisation(server);
    const {id, email} = await createInvitation(organisation);
    const invitee = await signInAs(server, email);

    await organisation.admin.api.delete(`/invitations/${id}`);

    expect((await invitee.api.post(`/invitations/${id}/accept`)).status).toBe(404);
  });
});

describe('POST /invitations/:id/resend', () => {
  test('emails the invitee again', async () => {
    const organisation = await createOrganisation(server);
    const {id, email} = await createInvitation(organisation);

    await organisation.admin.api.post(`/invitations/${id}/resend`);
    await server.runQueuedJobs();

    expect(server.mailer.listMessagesTo(email)).toHaveLength(2);
  });
});
