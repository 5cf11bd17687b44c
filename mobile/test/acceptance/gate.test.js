import {screen} from '@testing-library/react-native';
import {listNotifications} from '../../../test/factories/accounts.js';
import {checkAtGate, listGateEvents} from '../../../test/factories/gate.js';
import {getVisit, rescheduleVisit} from '../../../test/factories/visits.js';
import {renderKiosk, sendReading, showCardAndFace, showQrCode} from '../kiosk.js';

test('acceptance check 9: a visitor 20 minutes early at 36.8 °C is allowed, checked in and announced to the host', async () => {
  const {visit, visitor, host} = await renderKiosk();

  await showCardAndFace(visit);
  await sendReading(36.8);

  expect(await screen.findByRole('heading', {name: 'Allowed – meet host'})).toBeOnTheScreen();
  expect(await getVisit(visitor, visit.id)).toMatchObject({status: 'checked_in'});
  expect(await listNotifications(host)).toContainEqual(
    expect.objectContaining({title: 'Daniel Okafor has arrived'}),
  );
});

test('acceptance check 10: the same visitor at 38.1 °C is denied with the reason temperature', async () => {
  const {organisation, kiosk, visit} = await renderKiosk();
  await checkAtGate(kiosk, visit);

  await showCardAndFace(visit);
  await sendReading(38.1);

  expect(await screen.findByRole('heading', {name: 'Denied'})).toBeOnTheScreen();
  expect(screen.getByText(/^Temperature is above 37.5 °C/)).toBeOnTheScreen();
  expect((await listGateEvents(organisation))[0]).toMatchObject({reason: 'temperature'});
});

test('acceptance check 11: the old QR code is rejected after one reschedule', async () => {
  const {visit, visitor} = await renderKiosk();
  await rescheduleVisit(visitor, visit);

  await showQrCode(visit.qrPayload);

  expect(await screen.findByRole('heading', {name: 'Denied'})).toBeOnTheScreen();
  expect(screen.getByText(/^This QR card isn’t valid/)).toBeOnTheScreen();
});
