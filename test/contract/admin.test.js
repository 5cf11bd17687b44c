import {createEmployee, createInvitation, createOrganisation} from '../factories/accounts.js';
import {setUpContractSuite} from './contractSuite.js';

const testContract = setUpContractSuite();

testContract('editing the organisation and a site', async server => {
  const {admin, site} = await createOrganisation(server);
  await admin.api.put('/organisation', {name: 'Southwind', timeZone: 'UTC', tempLimitC: 38});
  await admin.api.put(`/sites/${site.id}`, {...site, radiusM: 300});
  await admin.api.delete(`/sites/${site.id}`);
  await admin.api.delete(`/sites/${site.id}`);
});

testContract('editing, deactivating and reactivating an employee', async server => {
  const organisation = await createOrganisation(server);
  const {id} = await createEmployee(server, organisation);
  const {api} = organisation.admin;
  await api.get(`/employees/${id}`);
  await api.put(`/employees/${id}`, {name: 'Arjun Rao', managerId: organisation.admin.id});
  await api.post(`/employees/${organisation.admin.id}/deactivate`);
  await api.post(`/employees/${id}/deactivate`);
  await api.post(`/employees/${id}/reactivate`);
});

testContract('resending and revoking an invitation', async server => {
  const organisation = await createOrganisation(server);
  const {id} = await createInvitation(organisation);
  await organisation.admin.api.post(`/invitations/${id}/resend`);
  await organisation.admin.api.delete(`/invitations/${id}`);
});

testContract('API keys', async server => {
  const {api} = (await createOrganisation(server)).admin;
  const {body} = await api.post('/api-keys', {name: 'Payroll', scopes: ['attendance:read']});
  await api.get('/api-keys');
  await api.delete(`/api-keys/${body.id}`);
});

testContract('webhooks', async server => {
  const {api} = (await createOrganisation(server)).admin;
  const {body} = await api.post('/webhooks', {
    url: 'https://payroll.example.test/portico',
    eventTypes: ['gate.denied'],
  });
  await api.get('/webhooks');
  await api.post(`/webhooks/${body.id}/test`);
  await api.get(`/webhooks/${body.id}`);
  await api.get(`/webhooks/${body.id}/deliveries`);
  await api.delete(`/webhooks/${body.id}`);
});

testContract('exports', async server => {
  const {api} = (await createOrganisation(server)).admin;
  await api.get('/exports/leave', {format: 'json'});
  await api.get('/exports/leave', {from: '2027-03-02', to: '2027-03-01'});
});

testContract('deletion requests', async server => {
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation);
  const {api} = organisation.admin;
  await api.post('/me/deletion-request');
  await employee.api.post('/me/deletion-request');
  await employee.api.delete('/me/deletion-request');
  const {body} = await employee.api.post('/me/deletion-request');
  await employee.api.get('/me');
  await api.get('/deletion-requests');
  await api.post(`/deletion-requests/${body.id}/confirm`);
});
