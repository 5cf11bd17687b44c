import {beforeAll, expect, test} from 'vitest';
import {listRoutes} from '../support/listRoutes.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {buildRequest, createRouteFixture, getReferences} from './routeFixture.js';
import {EVERYONE, ROUTE_TABLE} from './routeTable.js';

const server = setUpTestServer();
const ROUTES = Object.keys(ROUTE_TABLE);
const READ_ROUTES = ROUTES.filter(route => route.startsWith('GET'));
const STAFF_RECORD_ROUTES = ROUTES.filter(
  route => ROUTE_TABLE[route].record && !/\/v1\/|reschedule/.test(route),
);
// 409 and 422 are refusals by a business rule, which only an allowed caller reaches.
const ACCESS_BY_STATUS = {
  200: 'allowed',
  204: 'allowed',
  409: 'allowed',
  422: 'allowed',
  401: 'unauthenticated',
  403: 'refused',
  404: 'refused',
};

let unchangedFixture;
beforeAll(async () => {
  unchangedFixture = await createRouteFixture(server);
});

function sendAs(callerName, fixture, route, overrides) {
  return fixture.callers[callerName].api.request(buildRequest(fixture, route, overrides));
}

function getExpectedAccess(route, callerName) {
  if (ROUTE_TABLE[route].allows.includes(callerName)) return 'allowed';
  return callerName === 'nobody' ? 'unauthenticated' : 'refused';
}

test('ROUTE_TABLE lists every route', () => {
  expect(ROUTES.toSorted()).toEqual(listRoutes());
});

test.each(ROUTES)('%s allows only its listed callers', async route => {
  const fixture = READ_ROUTES.includes(route) ? unchangedFixture : await createRouteFixture(server);
  const {allows} = ROUTE_TABLE[route];
  // Refused callers go first, while the record still exists.
  const callerNames = [...EVERYONE.filter(name => !allows.includes(name)), ...allows];
  const access = {};

  for (const callerName of callerNames) {
    const {status, body} = await sendAs(callerName, fixture, route);
    access[callerName] = ACCESS_BY_STATUS[status] ?? body.error.message;
  }

  expect(access).toEqual(
    Object.fromEntries(EVERYONE.map(name => [name, getExpectedAccess(route, name)])),
  );
});

test.each(STAFF_RECORD_ROUTES)("%s returns 404 to another organisation's admin", async route => {
  expect((await sendAs('otherAdmin', unchangedFixture, route)).status).toBe(404);
});

test.each(READ_ROUTES)("%s shows another organisation's admin none of the records", async route => {
  const unfiltered = {search: null, date: '2027-03-01', from: '2027-01-01', to: '2027-12-31'};

  const responses = [
    await sendAs('otherAdmin', unchangedFixture, route, unfiltered),
    await sendAs('otherAdmin', unchangedFixture, route, {
      ...unfiltered,
      ...getReferences(unchangedFixture),
    }),
  ];

  const text = JSON.stringify(responses.filter(({status}) => status === 200));
  const leakedRecords = Object.entries(unchangedFixture.records).filter(([, {id}]) =>
    text.includes(id),
  );
  expect(leakedRecords.map(([name]) => name)).toEqual([]);
});
