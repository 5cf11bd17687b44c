import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {describe, expect, test} from 'vitest';
import {createOrganisation, createSite} from '../../../../test/factories/accounts.js';
import {recordShift} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {checkAtGate, listGateEvents} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {connectTestSocket} from '../../../../test/support/testSocket.js';

const server = setUpTestServer();

describe('GET /gate-events', () => {
  async function createLoggedScenario(options) {
    const scenario = await createGateScenario(server, options);
    await checkAtGate(scenario.kiosk, {qrPayload: 'not a visitor card'});
    await checkAtGate(scenario.kiosk, scenario.visit, {tempC: 38.1});
    await checkAtGate(scenario.kiosk, scenario.visit);
    return scenario;
  }

  test.each([
    [{}, [null, 'temperature', 'invalid_qr']],
    [{result: 'denied'}, ['temperature', 'invalid_qr']],
    [{reason: 'temperature'}, ['temperature']],
    [{date: '2027-03-02'}, []],
  ])('lists the events that match %j, newest first', async (query, reasons) => {
    const {organisation} = await createLoggedScenario();

    expect((await listGateEvents(organisation, query)).map(({reason}) => reason)).toEqual(reasons);
  });

  test("dates events in the site's time zone", async () => {
    const {organisation} = await createLoggedScenario({timeZone: 'Pacific/Honolulu'});

    const [event] = await listGateEvents(organisation, {date: '2027-02-28'});

    expect(event.at).toBe('2027-02-28T23:00:00.000-10:00');
  });

  test('filters by site', async () => {
    const {organisation, admin} = await createLoggedScenario();
    const site = await createSite(admin, {name: 'Depot'});

    expect(await listGateEvents(organisation, {siteId: site.id})).toEqual([]);
  });

  test('pages through events of one instant', async () => {
    const {organisation, admin} = await createLoggedScenario();
    const {nextCursor} = await unwrapBody(admin.api.get('/gate-events', {limit: 2}));

    expect(await listGateEvents(organisation, {cursor: nextCursor})).toMatchObject([
      {reason: 'invalid_qr'},
    ]);
  });

  test("announces a new event on an admin's socket", async () => {
    const {admin, kiosk, visit} = await createGateScenario(server);
    const topics = [];
    const socket = await connectTestSocket(server, admin.token);
    socket.on(SOCKET_EVENTS.dataChanged, changedTopics => topics.push(...changedTopics));

    await checkAtGate(kiosk, visit);

    await expect.poll(() => topics, {timeout: 30_000}).toContain('Gate');
  });
});

describe('GET /on-site', () => {
  async function createOccupiedScenario(options) {
    const scenario = await createGateScenario(server, options);
    const employee = await createEnrolledEmployee(server, scenario.organisation, {
      name: 'Priya Shah',
    });
    await recordShift(server, employee, '2027-03-01T09:00:00Z');
    await checkAtGate(scenario.kiosk, scenario.visit);
    return {...scenario, employee};
  }

  const getOnSite = (admin, query) => unwrapBody(admin.api.get('/on-site', query));
  const listNames = async (admin, query) =>
    (await getOnSite(admin, query)).items.map(({name}) => name);

  test('lists and counts checked-in employees and visitors', async () => {
    const {admin} = await createOccupiedScenario();

    expect(await getOnSite(admin)).toMatchObject({
      employeeCount: 1,
      visitorCount: 1,
      items: [
        {kind: 'visitor', name: 'Daniel Okafor', hostName: 'Arjun Rao', isOverdue: false},
        {kind: 'employee', name: 'Priya Shah'},
      ],
    });
  });

  test('drops an employee who checked out', async () => {
    const {admin, employee} = await createOccupiedScenario();

    await recordShift(server, employee, '2027-03-01T10:00:00Z');

    expect(await listNames(admin)).toEqual(['Daniel Okafor']);
  });

  test('drops a visitor who was checked out', async () => {
    const {admin, visit} = await createOccupiedScenario();

    await admin.api.post(`/visits/${visit.id}/check-out`);

    expect(await listNames(admin)).toEqual(['Priya Shah']);
  });

  test.each([
    ['2027-03-01T23:59:00+05:30', [{isOverdue: true}]],
    ['2027-03-02T00:00:00+05:30', []],
  ])('at %s shows a visitor who never checked out as %j', async (instant, items) => {
    const {admin} = await createOccupiedScenario({timeZone: 'Asia/Kolkata'});
    server.clock.setTime(instant);

    expect(await getOnSite(admin, {kind: 'visitor'})).toMatchObject({items});
  });

  test('filters by site', async () => {
    const {admin} = await createOccupiedScenario();
    const site = await createSite(admin, {name: 'Depot', lat: 40});

    expect(await getOnSite(admin, {siteId: site.id})).toMatchObject({items: [], employeeCount: 0});
  });

  test('pages across both kinds of people', async () => {
    const {admin} = await createOccupiedScenario();
    const {nextCursor} = await getOnSite(admin, {limit: 1});

    expect(await listNames(admin, {cursor: nextCursor})).toEqual(['Priya Shah']);
  });

  test('returns everyone in one roll call', async () => {
    const {admin} = await createOccupiedScenario();

    const {people} = await unwrapBody(admin.api.get('/on-site/roll-call'));

    expect(people.map(({name}) => name)).toEqual(['Daniel Okafor', 'Priya Shah']);
  });

  test('shows another organisation nobody', async () => {
    await createOccupiedScenario();

    expect(await listNames((await createOrganisation(server)).admin)).toEqual([]);
  });
});

test.each(['/gate-events', '/on-site', '/on-site/roll-call'])(
  "GET %s returns 404 for another organisation's site",
  async path => {
    const {site} = await createOrganisation(server);
    const {admin} = await createOrganisation(server);

    expect((await admin.api.get(path, {siteId: site.id})).status).toBe(404);
  },
);
