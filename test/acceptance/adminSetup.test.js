import {expect, test} from 'vitest';
import {signInAs, SITE_LOCATION} from '../factories/accounts.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = setUpTestServer();

test('acceptance check 1: a new admin creates an organisation, a site and an approval chain', async () => {
  const {id: adminId, api} = await signInAs(server);
  const timeZone = 'Europe/London';
  const levels = [{kind: 'host'}, {kind: 'people', approverIds: [adminId]}];

  const organisation = await api.post('/organisations', {
    name: 'Northwind',
    adminName: 'Meera Nair',
    timeZone,
  });
  await api.post('/sites', {name: 'North Office', ...SITE_LOCATION, radiusM: 200, timeZone});
  const chain = await api.put('/approval-chains/visit', {levels});

  expect(organisation.body.code).toMatch(/^[A-Z0-9]{6}$/);
  expect((await api.get('/sites')).body.items).toMatchObject([{name: 'North Office'}]);
  expect(chain.body.levels).toMatchObject([{kind: 'host'}, {kind: 'people'}]);
});
