import sharp from 'sharp';
import {SITE_LOCATION} from '../../../test/factories/accounts.js';
import {createActivity, listActivities} from '../../../test/factories/activities.js';
import {createTeam} from '../../../test/factories/leave.js';
import {
  checkPage,
  expect,
  goOffline,
  goOnline,
  pressDialogButton,
  setLocation,
  test,
} from '../support/index.js';

let employee;

function createPhoto() {
  return sharp({create: {width: 1600, height: 1200, channels: 3, background: 'steelblue'}})
    .png()
    .toBuffer();
}

async function fillActivityForm(page, photo) {
  await page.getByRole('button', {name: 'Add activity'}).click();
  await page.getByLabel('Title').fill('Boiler inspection');
  await page.getByLabel('Note').fill('Pressure is back to normal.');
  await page
    .locator('input[type=file]')
    .setInputFiles({name: 'boiler.png', mimeType: 'image/png', buffer: photo});
}

async function saveActivityWithPhoto(page) {
  await fillActivityForm(page, await createPhoto());
  await expect(page.getByRole('img', {name: 'The photo you chose'})).toBeVisible();
  await pressDialogButton(page, 'Save activity');
}

test.beforeEach(async ({page, server, signIn}) => {
  ({employee} = await createTeam(server));
  await createActivity(employee, {title: 'Stock count', note: 'Aisles 4 to 9.'});
  server.clock.advanceTime({days: 1});
  await setLocation(page, SITE_LOCATION);
  await signIn(employee, '/activities');
  await expect(page.getByRole('heading', {name: 'Yesterday'})).toBeVisible();
});

test('saves an activity with a photo', async ({page}) => {
  await saveActivityWithPhoto(page);

  await page.getByRole('button', {name: 'Boiler inspection'}).click();

  await expect(page.getByRole('img', {name: 'Photo for Boiler inspection'})).toBeVisible();
  await checkPage(page, 'activity');
});

test('explains a file that is not a picture', async ({page}) => {
  await fillActivityForm(page, Buffer.from('plain text'));

  await expect(page.getByText('That picture couldn’t be read.')).toBeVisible();
});

test('keeps the form when the employee is outside every site', async ({page}) => {
  await setLocation(page, {...SITE_LOCATION, lat: 51.5254});

  await saveActivityWithPhoto(page);

  await expect(page.getByText('Outside site area')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Boiler inspection');
  await checkPage(page, 'activity-form');
});

test('sends a queued activity when the connection returns', async ({page}) => {
  await goOffline(page);
  await saveActivityWithPhoto(page);
  await expect(page.getByText('1 item waiting to sync')).toBeVisible();
  await checkPage(page, 'activities-offline');

  await goOnline(page);

  await expect(page.getByText('Recorded offline · Today')).toBeVisible();
});

test('sends a queued activity with its photo after a reload', async ({page}) => {
  await page.route('**/api/activities', route => route.abort());
  await saveActivityWithPhoto(page);
  await expect(page.getByText('1 item waiting to sync')).toBeVisible();
  await page.reload();

  await page.unroute('**/api/activities');

  await expect
    .poll(() => listActivities(employee))
    .toMatchObject([{title: 'Boiler inspection', hasPhoto: true}, {title: 'Stock count'}]);
});
