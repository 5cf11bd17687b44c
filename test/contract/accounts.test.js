import {
  createEmail,
  createEmployee,
  createInvitation,
  createOrganisation,
  signInAs,
} from '../factories/accounts.js';
import {setUpContractSuite} from './contractSuite.js';

const testContract = setUpContractSuite();

testContract('sign-in, preferences and sign-out', async server => {
  const {api} = await signInAs(server);
  await api.patch('/me/preferences', {language: 'es', mutedCategories: ['visits']});
  await api.post('/auth/sign-out');
  await api.get('/me');
});

testContract('incorrect sign-in codes', async server => {
  const email = createEmail();
  const api = server.createClient();
  await api.post('/auth/code', {email});
  const code = server.readSignInCode(email) === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < 6; attempt += 1) await api.post('/auth/verify', {email, code});
});

testContract('organisation setup', async server => {
  const {admin, site} = await createOrganisation(server);
  for (const path of ['/organisation', '/organisation/setup', '/time-zones', '/sites']) {
    await admin.api.get(path);
  }
  await admin.api.get(`/sites/${site.id}`);
  await admin.api.post('/sites', {...site, radiusM: 20});
});

testContract('invitations and employees', async server => {
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation, {managerId: organisation.admin.id});
  const invitation = await createInvitation(organisation);
  await organisation.admin.api.post('/invitations', invitation);
  await organisation.admin.api.get('/invitations');
  await organisation.admin.api.get('/employees');
  await employee.api.get('/employees');
  const invitee = await signInAs(server, invitation.email);
  await invitee.api.post(`/invitations/${invitation.id}/decline`);
});

testContract('an empty notification inbox', async server => {
  const {api} = await signInAs(server);
  await api.get('/notifications');
  await api.get('/notifications/unread-count');
  await api.post('/notifications/read-all');
});
