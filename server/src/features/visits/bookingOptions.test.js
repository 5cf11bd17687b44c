import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {CODE_LOOKUP_LIMIT, HOST_SEARCH_LIMIT} from './bookingOptions.js';

const server = setUpTestServer();

async function searchHosts({code}, search) {
  const visitor = await createVisitor(server);
  return visitor.api.get('/booking/hosts', {code, search});
}

describe('GET /booking/organisation', () => {
  test('finds an organisation by its code in lower case, without site coordinates', async () => {
    const {code, site} = await createOrganisation(server);
    const visitor = await createVisitor(server);

    const response = await visitor.api.get('/booking/organisation', {code: code.toLowerCase()});

    expect(response.body).toEqual({
      code,
      name: 'Northwind',
      sites: [{id: site.id, name: 'North Office', timeZone: 'UTC', today: '2027-03-01'}],
    });
  });

  test("gives each site's own date", async () => {
    const {code} = await createOrganisation(server, {timeZone: 'Pacific/Honolulu'});
    const visitor = await createVisitor(server);

    const response = await visitor.api.get('/booking/organisation', {code});

    expect(response.body.sites[0].today).toBe('2027-02-28');
  });

  test('returns 404 ORGANISATION_NOT_FOUND for an unknown code', async () => {
    const visitor = await createVisitor(server);

    const response = await visitor.api.get('/booking/organisation', {code: '000000'});

    expect(getErrorOutcome(response)).toEqual([404, 'ORGANISATION_NOT_FOUND']);
  });

  test('returns 429 past the rate limit', async () => {
    const visitor = await createVisitor(server);
    await server.context.rateLimiter.consume(
      CODE_LOOKUP_LIMIT,
      visitor.id,
      CODE_LOOKUP_LIMIT.count,
    );

    const response = await visitor.api.get('/booking/organisation', {code: '000000'});

    expect(getErrorOutcome(response)).toEqual([429, 'RATE_LIMITED']);
  });
});

describe('GET /booking/hosts', () => {
  test('returns only the id and name of a match, ignoring case and accents', async () => {
    const organisation = await createOrganisation(server);
    const host = await createEmployee(server, organisation, {name: 'Tomás Álvarez'});

    const response = await searchHosts(organisation, 'al');

    expect(response.body).toEqual({items: [{id: host.id, name: 'Tomás Álvarez'}]});
  });

  test('returns at most 10 names', async () => {
    const organisation = await createOrganisation(server);
    for (let index = 0; index < 11; index += 1) await createEmployee(server, organisation);

    const response = await searchHosts(organisation, 'Arjun');

    expect(response.body.items).toHaveLength(10);
  });

  test('needs two letters', async () => {
    const response = await searchHosts(await createOrganisation(server), 'm ');

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
  });

  test.each(['%%', '__', 'person-'])('does not treat %j as a pattern or an email', async search => {
    const response = await searchHosts(await createOrganisation(server), search);

    expect(response.body.items).toEqual([]);
  });

  test('leaves out a deactivated employee', async () => {
    const organisation = await createOrganisation(server);
    const employee = await createEmployee(server, organisation);
    await organisation.admin.api.post(`/employees/${employee.id}/deactivate`);

    const response = await searchHosts(organisation, 'Arjun');

    expect(response.body.items).toEqual([]);
  });

  test('returns 429 past the rate limit', async () => {
    const {code} = await createOrganisation(server);
    const visitor = await createVisitor(server);
    await server.context.rateLimiter.consume(
      HOST_SEARCH_LIMIT,
      visitor.id,
      HOST_SEARCH_LIMIT.count,
    );

    const response = await visitor.api.get('/booking/hosts', {code, search: 'Meera'});

    expect(getErrorOutcome(response)).toEqual([429, 'RATE_LIMITED']);
  });
});

describe('GET /booking/slots', () => {
  test("lists start times in the site's time zone", async () => {
    const {code, site} = await createOrganisation(server, {timeZone: 'Europe/Madrid'});
    const {api} = await createVisitor(server);

    const response = await api.get('/booking/slots', {code, siteId: site.id, date: '2027-03-01'});

    expect(response.body.items[0]).toBe('2027-03-01T10:30:00.000+01:00');
  });

  test("returns 404 for another organisation's site", async () => {
    const {code} = await createOrganisation(server);
    const {site} = await createOrganisation(server);
    const {api} = await createVisitor(server);

    const response = await api.get('/booking/slots', {code, siteId: site.id, date: '2027-03-01'});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
