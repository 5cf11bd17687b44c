import {createEmail, createOrganisation} from '../../../test/factories/accounts.js';
import {approveRequest, listApprovals} from '../../../test/factories/approvals.js';
import {createPairedKiosk} from '../../../test/factories/gate.js';
import {signInWithCode} from '../account/signInSteps.js';
import {CAPTURE_TIMEOUT_MS, installCamera} from '../support/camera.js';
import {expect, pressDialogButton, test} from '../support/index.js';
import {expectKioskHeading, openKiosk, pairThermometer} from '../support/kiosk.js';
import {drawPassport, ID_NUMBER} from './idSteps.js';

test.use({viewport: {width: 360, height: 720}});

async function fillProfile(page) {
  await page.getByLabel('Full name').fill('Daniel Okafor');
  await page.getByLabel('Phone').fill('+44 7700 900123');
  await page.getByLabel('Company').fill('Brightline Ltd');
  await page.getByRole('button', {name: 'Continue'}).click();
}

async function completeEnrolment(page) {
  await page.getByRole('button', {name: 'I agree'}).click();
  await page.getByRole('button', {name: 'Start face scan'}).click();
  await page.getByRole('button', {name: 'Continue'}).click({timeout: CAPTURE_TIMEOUT_MS});
}

async function photographId(page, camera) {
  await camera.showImage(await drawPassport());
  await page.getByLabel('Document number').fill(ID_NUMBER);
  await page.getByRole('button', {name: 'Use camera'}).click();
  await pressDialogButton(page, 'Take photo');
  await expect(page.getByRole('img', {name: 'Scanned'})).toBeVisible();
  await page.getByRole('button', {name: 'Verify my ID'}).click();
}

async function requestVisit(page) {
  await page.getByRole('link', {name: 'Book a visit'}).click();
  await page.getByRole('searchbox', {name: 'Host'}).fill('me');
  await page.getByRole('button', {name: 'Meera Nair'}).click();
  await page.getByRole('radio', {name: '09:30'}).check();
  await page.getByLabel('Purpose').fill('Contract review');
  await page.getByRole('button', {name: 'Request visit'}).click();
  await expect(page.getByRole('heading', {name: 'Waiting for approval'})).toBeVisible();
}

test('a visitor goes from a booking link through the gate in a browser 360 px wide', async ({
  browser,
  page,
  server,
}) => {
  test.slow();
  const organisation = await createOrganisation(server);
  const {admin: host} = organisation;
  const camera = await installCamera(page);
  await page.clock.setSystemTime(server.clock.now());

  await page.goto(`/visit/${organisation.code}`);
  await signInWithCode(page, server, createEmail());
  await fillProfile(page);
  await completeEnrolment(page);
  await photographId(page, camera);
  await requestVisit(page);
  const [{subjectId}] = await listApprovals(host);
  await approveRequest(host, 'visit', subjectId);
  await page.getByRole('link', {name: 'Show QR card'}).click();
  const qrImage = await page.getByRole('img', {name: 'QR code for the gate'}).screenshot();

  const kioskPage = await browser.newPage();
  const kiosk = await openKiosk(kioskPage, server, {
    admin: host,
    kiosk: await createPairedKiosk(server, organisation),
  });
  await pairThermometer(kioskPage);
  await kiosk.camera.showImage(qrImage);
  await expectKioskHeading(kioskPage, 'Face check');
  await kiosk.camera.showFace();
  await expectKioskHeading(kioskPage, 'Temperature check');
  await kiosk.sendReading(36.8);

  await expectKioskHeading(kioskPage, 'Allowed – meet host');
  await kioskPage.close();
  await expect(page.getByText('On site')).toBeVisible();
});
