import {describe, expect, test} from 'vitest';
import {
  createOrganisation,
  createSite,
  listAuditEvents,
} from '../../../../test/factories/accounts.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const SITE = {name: 'Depot', lat: 40.4, lng: -3.7, radiusM: 150, timeZone: 'Europe/Madrid'};

describe('POST /sites', () => {
  test('adds the site to the list', async () => {
    const {admin} = await createOrganisation(server, {hasSite: false});

    await admin.api.post('/sites', SITE);

    expect((await admin.api.get('/sites')).body.items).toMatchObject([SITE]);
  });

  test('records an audit event', async () => {
    const organisation = await createOrganisation(server, {hasSite: false});

    await organisation.admin.api.post('/sites', SITE);

    const [latestEvent] = await listAuditEvents(organisation);
    expect(latestEvent).toMatchObject({action: 'site.created', actorName: 'Meera Nair'});
  });

  test.each([
    ['radiusM', 49],
    ['radiusM', 1001],
    ['lat', 90.1],
    ['name', '   '],
    ['timeZone', 'Mars/Olympus'],
  ])('names the field when %s is %j', async (field, value) => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.post('/sites', {...SITE, [field]: value});

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
    expect(Object.keys(response.body.error.details.fields)).toEqual([field]);
  });

  test.each([
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['CET', 'Europe/Amsterdam'],
    ['europe/oslo', 'Europe/Oslo'],
  ])('stores the timeZone %s as %s', async (timeZone, expected) => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.post('/sites', {...SITE, timeZone});

    expect(response.body.timeZone).toBe(expected);
  });

  test('returns 409 SITE_NAME_TAKEN when the name differs only in case', async () => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.post('/sites', {...SITE, name: 'north office'});

    expect(getErrorOutcome(response)).toEqual([409, 'SITE_NAME_TAKEN']);
  });
});

describe('GET /sites', () => {
  test('continues after nextCursor', async () => {
    const {admin} = await createOrganisation(server);
    await createSite(admin, {name: 'Depot'});
    const firstPage = await admin.api.get('/sites', {limit: 1});

    const secondPage = await admin.api.get('/sites', {limit: 1, cursor: firstPage.body.nextCursor});

    expect(secondPage.body).toMatchObject({items: [{name: 'North Office'}], nextCursor: null});
  });
});

describe('PUT /sites/:id', () => {
  test("returns 404 for another organisation's site", async () => {
    const {site} = await createOrganisation(server);
    const {admin: otherAdmin} = await createOrganisation(server);

    const response = await otherAdmin.api.put(`/sites/${site.id}`, SITE);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('DELETE /sites/:id', () => {
  test('deletes a site without history', async () => {
    const {admin, site} = await createOrganisation(server);

    const response = await admin.api.delete(`/sites/${site.id}`);

    expect(response.body).toEqual({archived: false});
    expect((await admin.api.get('/sites', {includeArchived: true})).body.items).toEqual([]);
  });
});
