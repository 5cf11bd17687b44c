import {expect, test} from 'vitest';
import {
  createEmail,
  createOrganisation,
  reloadPerson,
  signInAs,
} from '../../../../test/factories/accounts.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const FILE = 'name,email\nAna Ruiz,ana@example.test\nBo Lind,bo@example.test\n';

function importFile(admin, file, dryRun) {
  return admin.api.postForm('/invitations/import', {file: Buffer.from(file), dryRun});
}

async function listInvitedNames(admin) {
  return (await admin.api.get('/invitations')).body.items.map(invitation => invitation.name);
}

async function acceptInvitationAs(email) {
  const invitee = await signInAs(server, email);
  await invitee.api.post(`/invitations/${invitee.invitations[0].id}/accept`);
  return invitee;
}

test('previews the rows without inviting anyone', async () => {
  const {admin} = await createOrganisation(server);

  const response = await importFile(admin, FILE, true);

  expect(response.body.rows).toMatchObject([{name: 'Ana Ruiz'}, {name: 'Bo Lind'}]);
  expect(await listInvitedNames(admin)).toEqual([]);
});

test('invites the valid lines and names the faulty ones', async () => {
  const {admin} = await createOrganisation(server);

  const response = await importFile(admin, `${FILE}Cy,cy@\nAna Again,ANA@example.test`);

  expect(response.body.errors).toEqual([
    {line: 4, code: 'EMAIL_INVALID'},
    {line: 5, code: 'EMAIL_DUPLICATED'},
  ]);
  expect(await listInvitedNames(admin)).toEqual(['Ana Ruiz', 'Bo Lind']);
});

test('invites nobody on a second run', async () => {
  const {admin} = await createOrganisation(server);
  await importFile(admin, FILE);

  const response = await importFile(admin, FILE);

  expect(response.body).toMatchObject({invitedCount: 0, errors: []});
});

test('invites each person once for concurrent imports', async () => {
  const {admin} = await createOrganisation(server);

  const responses = await Promise.all([importFile(admin, FILE), importFile(admin, FILE)]);

  expect(responses.map(response => response.body.invitedCount).sort()).toEqual([0, 2]);
});

test('links a report who accepts before their manager', async () => {
  const {admin} = await createOrganisation(server);
  const [reportEmail, managerEmail] = [createEmail(), createEmail()];
  await importFile(
    admin,
    `name,email,manager email\nAna,${reportEmail},${managerEmail}\nBo,${managerEmail},`,
  );

  const report = await acceptInvitationAs(reportEmail);
  const manager = await acceptInvitationAs(managerEmail);

  expect((await reloadPerson(report)).managerId).toBe(manager.id);
});

test('reports both lines of a circular reporting line', async () => {
  const {admin} = await createOrganisation(server);
  const file =
    'name,email,manager email\nAna,a@example.test,b@example.test\nBo,b@example.test,a@example.test';

  expect((await importFile(admin, file)).body.errors).toEqual([
    {line: 2, code: 'MANAGER_UNKNOWN'},
    {line: 3, code: 'MANAGER_UNKNOWN'},
  ]);
});

test('reports a repeated employee number', async () => {
  const {admin} = await createOrganisation(server);
  const file = 'name,email,employee number\nAna,a@example.test,007\nBo,b@example.test,007';

  expect((await importFile(admin, file)).body.errors).toEqual([
    {line: 3, code: 'EMPLOYEE_NUMBER_TAKEN'},
  ]);
});

test('imports nothing from a file that cannot be read', async () => {
  const {admin} = await createOrganisation(server);

  const response = await importFile(admin, Buffer.from(`${FILE}José,jose@example.test`, 'latin1'));

  expect(getErrorOutcome(response)).toEqual([422, 'IMPORT_NOT_UTF8']);
  expect(await listInvitedNames(admin)).toEqual([]);
});

test('reads every column of the template', async () => {
  const {admin} = await createOrganisation(server);
  const {body: template} = await admin.api.get('/invitations/import-template');

  const response = await importFile(
    admin,
    `${template}Ana,ana@example.test,Approver,007,${admin.email}`,
  );

  expect(response.body.rows).toMatchObject([
    {roles: ['employee', 'approver'], employeeNumber: '007', managerEmail: admin.email},
  ]);
});

test('imports 20,000 rows', async () => {
  const {admin} = await createOrganisation(server);
  const lines = Array.from({length: 20000}, (_, index) => `Person ${index},p${index}@example.test`);

  const response = await importFile(admin, ['name,email', ...lines].join('\n'));

  expect(response.body.invitedCount).toBe(20000);
});
