import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {screen} from '@testing-library/react-native';
import {FACE_RESULTS} from '../../../../../test/factories/face.js';
import {listGateEvents} from '../../../../../test/factories/gate.js';
import {TIMEOUT_ERROR} from '../../../../../test/fakeServer/axiosAdapter.js';
import {listStoredPhotos} from '../../../../test/faceCamera.js';
import {
  advanceTimers,
  denyPermission,
  pressButton,
  setOffline,
  typeInto,
} from '../../../../test/index.js';
import {
  enterPin,
  renderKiosk,
  sendReading,
  showCardAndFace,
  showQrCode,
} from '../../../../test/kiosk.js';

const TYPE_BUTTON = 'Guard: type temperature';

const findHeading = name => screen.findByRole('heading', {name});

async function typeTemperature(text) {
  await pressButton(TYPE_BUTTON);
  await enterPin();
  await typeInto('Temperature', text);
  await pressButton('Check entry');
}

describe('scanning', () => {
  test('asks for a QR card and keeps the screen awake', async () => {
    await renderKiosk();

    expect(await findHeading('Show your QR card')).toBeOnTheScreen();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('offers the system settings when the camera is denied', async () => {
    denyPermission('camera');
    await renderKiosk();

    expect(await screen.findByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });

  test('shows that the card is being checked', async () => {
    const {server, visit} = await renderKiosk();
    server.stubRoute('POST /gate/scan', () => new Promise(() => {}));

    await showQrCode(visit.qrPayload);

    expect(await findHeading('Checking your card')).toBeOnTheScreen();
  });

  test('logs one event for a QR code that stays in view', async () => {
    const {organisation} = await renderKiosk();
    await showQrCode('not a visitor card');
    await advanceTimers(10_000);

    await showQrCode('not a visitor card');

    expect(screen.getByText(/^This card was just checked/)).toBeOnTheScreen();
    expect(await listGateEvents(organisation)).toHaveLength(1);
  });

  test('tells an early visitor when entry opens', async () => {
    const {server, visit} = await renderKiosk();
    server.clock.setTime('2027-03-01T08:00:00Z');

    await showQrCode(visit.qrPayload);

    expect(
      await screen.findByText('You are early. Entry opens at 08:50 on 1 Mar.'),
    ).toBeOnTheScreen();
  });
});

describe('face', () => {
  test.each([
    ['denies a photo', FACE_RESULTS.spoof, /^Spoof detected/],
    ['denies another face', FACE_RESULTS.mismatch, /^Your face doesn’t match this card/],
    ['captures again after dark frames', FACE_RESULTS.tooDark, /turn on a light/],
  ])('%s', async (_, faceResult, text) => {
    const {server, visit} = await renderKiosk();
    server.faceEngine.setResult(faceResult);

    await showCardAndFace(visit);
    await sendReading(36.8);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('temperature', () => {
  test('waits for a new reading when one was taken before the scan', async () => {
    const {visit} = await renderKiosk();
    await sendReading(36.8);

    await showCardAndFace(visit);
    await advanceTimers(5000);

    expect(await findHeading('Temperature check')).toBeOnTheScreen();
  });

  test('asks again after a reading that is not a body temperature', async () => {
    await showCardAndFace((await renderKiosk()).visit);

    await sendReading(22.4);

    expect(screen.getByText(/Please measure again/)).toBeOnTheScreen();
  });

  test('offers typing only once a paired thermometer has stayed silent', async () => {
    await showCardAndFace((await renderKiosk()).visit);
    expect(screen.queryByRole('button', {name: TYPE_BUTTON})).toBeNull();

    await advanceTimers(10_000);

    expect(screen.getByRole('button', {name: TYPE_BUTTON})).toBeOnTheScreen();
  });

  test('logs a typed temperature as manual temp', async () => {
    const {organisation, visit} = await renderKiosk({hasThermometer: false});
    await showCardAndFace(visit);

    await typeTemperature('36,5');

    await findHeading('Allowed – meet host');
    expect(await listGateEvents(organisation)).toMatchObject([
      {reason: 'manual temp', tempC: 36.5},
    ]);
  });

  test('refuses a typed temperature outside 30 to 45 °C', async () => {
    await showCardAndFace((await renderKiosk({hasThermometer: false})).visit);

    await typeTemperature('98.6');

    expect(screen.getByText('Enter 45 or less')).toBeOnTheScreen();
  });
});

describe('returning to the scanner', () => {
  test('leaves neither the name nor the photos of the last visitor', async () => {
    await showCardAndFace((await renderKiosk()).visit);
    await sendReading(36.8);
    await screen.findByText(/Welcome, Daniel/);

    await advanceTimers(6000);

    await findHeading('Show your QR card');
    expect(screen.queryByText(/Daniel/)).toBeNull();
    expect(listStoredPhotos()).toEqual([]);
  });

  test('starts over a minute after a visitor walks away', async () => {
    await showCardAndFace((await renderKiosk()).visit);

    await advanceTimers(60_000);

    expect(await findHeading('Show your QR card')).toBeOnTheScreen();
    expect(listStoredPhotos()).toEqual([]);
  });
});

describe('connection', () => {
  test('lets nobody in while offline', async () => {
    await renderKiosk();

    await setOffline(true);

    expect(screen.getByText(/^Nobody can be let in/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('QR scanner')).toBeNull();
  });

  test('scans again once the server answers', async () => {
    const {server} = await renderKiosk();
    const removeStub = server.stubRoute('GET /gate/kiosk', TIMEOUT_ERROR);
    await advanceTimers(31_000);
    await findHeading('No connection');

    removeStub();
    await advanceTimers(6000);

    expect(await findHeading('Show your QR card')).toBeOnTheScreen();
  });

  test('retries a timed-out check with the same Idempotency-Key', async () => {
    const {server, visit} = await renderKiosk();
    server.stubRoute('POST /gate/check', TIMEOUT_ERROR);
    await showCardAndFace(visit);
    await sendReading(36.8);

    await pressButton('Try again');

    const [firstRequest, retry] = server.listRequests('POST /gate/check');
    expect(retry.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
  });

  test('returns to pairing when an admin revokes the kiosk', async () => {
    const {admin, kiosk} = await renderKiosk();

    await admin.api.post(`/kiosks/${kiosk.id}/revoke`);
    await advanceTimers(31_000);

    expect(await screen.findByText('This kiosk was disconnected')).toBeOnTheScreen();
  });
});
