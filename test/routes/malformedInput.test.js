import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {encodeCursor} from '../../server/src/platform/database/pagination.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {buildRequest, createRouteFixture} from './routeFixture.js';
import {ROUTE_TABLE} from './routeTable.js';

const server = setUpTestServer();
const ROUTES = Object.keys(ROUTE_TABLE);
const OPTIONAL_FIELDS = [
  'cursor',
  'limit',
  'year',
  'siteId',
  'personId',
  'managerId',
  'roles',
  'expiryDate',
  'recordedOfflineAt',
  'approvalRound',
  'version',
  'note',
  'mutedCategories',
];
const BOUNDARY_VALUES = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'%_\\",
  'x'.repeat(3000),
  -1,
  1e308,
  '0000-00-00',
  '2027-02-30',
  '2000-01-01',
  '2100-12-31',
  '2100-12-31T23:59:59+23:59',
  '00000000-0000-4000-8000-000000000000',
  [[]],
  [null],
  [{}],
  {toString: 1},
  ...[['x'], ['x', 1e30], ['x', 'y', 'z']].map(encodeCursor),
];
const valueArbitrary = fc.oneof(
  {arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 3},
  {arbitrary: fc.jsonValue({maxDepth: 2}), weight: 1},
);

let unchangedFixture;
beforeAll(async () => {
  unchangedFixture = await createRouteFixture(server);
});

function getAllowedApi(fixture, route) {
  return fixture.callers[ROUTE_TABLE[route].allows[0]].api;
}

function sendWithFields(fixture, route, fields, value) {
  const carriesJson = !route.startsWith('GET') && !ROUTE_TABLE[route].upload;
  const encodedValue = carriesJson || typeof value === 'string' ? value : JSON.stringify(value);
  const overrides = Object.fromEntries(fields.map(field => [field, encodedValue]));
  return getAllowedApi(fixture, route).request(buildRequest(fixture, route, overrides));
}

/** The fields that the route reads: those that it names when every field is invalid. */
async function listValidatedFields(fixture, route) {
  const {query, form, body} = buildRequest(fixture, route);
  const candidates = [...Object.keys(query ?? form ?? body), ...OPTIONAL_FIELDS];
  const response = await sendWithFields(fixture, route, candidates, [['x'.repeat(101)]]);
  return Object.keys(response.body?.error?.details.fields ?? {});
}

test.each(ROUTES)('%s returns no 5xx for a malformed field', async route => {
  const fixture = route.startsWith('GET') ? unchangedFixture : await createRouteFixture(server);
  const {form} = buildRequest(fixture, route);
  const fields = form ? Object.keys(form) : await listValidatedFields(fixture, route);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom('cursor', ...fields), valueArbitrary, async (field, value) => {
      expect((await sendWithFields(fixture, route, [field], value)).status).toBeLessThan(500);
    }),
    {numRuns: 1 + 25 * fields.length},
  );
});

test.each(ROUTES.filter(route => route.includes(':')))(
  '%s returns 4xx for a malformed path parameter',
  async route => {
    const [method, pattern] = route.split(' ');

    for (const value of ['x', '%00', '%E0%A4%A', '2027-13-45']) {
      const path = pattern.replace(/:\w+/g, value);
      const response = await getAllowedApi(unchangedFixture, route).request({method, path});
      expect([400, 404]).toContain(response.status);
    }
  },
);
