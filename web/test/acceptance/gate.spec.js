import {listNotifications} from '../../../test/factories/accounts.js';
import {checkAtGate, listGateEvents} from '../../../test/factories/gate.js';
import {createGateScenario} from '../../../test/factories/gateScenario.js';
import {getVisit, rescheduleVisit} from '../../../test/factories/visits.js';
import {expect, test} from '../support/index.js';
import {expectKioskHeading, openKiosk, pairThermometer} from '../support/kiosk.js';

test('acceptance check 9: a visitor 20 minutes early at 36.8 °C is allowed, checked in and announced to the host', async ({
  page,
  server,
}) => {
  const scenario = await createGateScenario(server);
  const kiosk = await openKiosk(page, server, scenario);
  await pairThermometer(page);

  await kiosk.showCardAndFace(scenario.visit);
  await kiosk.sendReading(36.8);

  await expectKioskHeading(page, 'Allowed – meet host');
  expect(await getVisit(scenario.visitor, scenario.visit.id)).toMatchObject({status: 'checked_in'});
  expect(await listNotifications(scenario.host)).toContainEqual(
    expect.objectContaining({title: 'Daniel Okafor has arrived'}),
  );
});

test('acceptance check 10: the same visitor at 38.1 °C is denied with the reason temperature', async ({
  page,
  server,
}) => {
  const scenario = await createGateScenario(server);
  await checkAtGate(scenario.kiosk, scenario.visit);
  const kiosk = await openKiosk(page, server, scenario);
  await pairThermometer(page);

  await kiosk.showCardAndFace(scenario.visit);
  await kiosk.sendReading(38.1);

  await expectKioskHeading(page, 'Denied');
  await expect(page.getByText('Temperature is above 37.5 °C.')).toBeVisible();
  expect((await listGateEvents(scenario.organisation))[0]).toMatchObject({reason: 'temperature'});
});

test('acceptance check 11: the old QR code is rejected after one reschedule', async ({
  page,
  server,
}) => {
  const scenario = await createGateScenario(server);
  await rescheduleVisit(scenario.visitor, scenario.visit);
  const kiosk = await openKiosk(page, server, scenario);

  await kiosk.showCard(scenario.visit);

  await expectKioskHeading(page, 'Denied');
  await expect(page.getByText('This QR card isn’t valid.')).toBeVisible();
});
