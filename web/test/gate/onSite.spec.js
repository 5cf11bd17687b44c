import {createOrganisation} from '../../../test/factories/accounts.js';
import {markAttendance} from '../../../test/factories/attendance.js';
import {enrolFace} from '../../../test/factories/face.js';
import {checkAtGate} from '../../../test/factories/gate.js';
import {createGateScenario} from '../../../test/factories/gateScenario.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';
import {installShareSheet} from '../support/shareSheet.js';

test('says when nobody is on site', async ({page, server, signIn}) => {
  await signIn((await createOrganisation(server)).admin, '/admin/on-site');

  await expect(page.getByText('Nobody is on site')).toBeVisible();
  await checkPage(page, 'on-site-empty');
});

test.describe('with an employee and a visitor on site', () => {
  test.beforeEach(async ({server, signIn}) => {
    const {admin, host, kiosk, visit} = await createGateScenario(server);
    await markAttendance(await enrolFace(host));
    await checkAtGate(kiosk, visit);
    await signIn(admin, '/admin/on-site');
  });

  test('lists both', async ({page}) => {
    await expect(page.getByRole('row', {name: 'Today'})).toHaveText([/Arjun Rao/, /Daniel Okafor/]);
    await checkPage(page, 'on-site');
  });

  test('prints the evacuation list and nothing else', async ({page}) => {
    // Shows the page as the print dialog would.
    await page.exposeFunction('showPrintLayout', () => page.emulateMedia({media: 'print'}));
    await page.evaluate(() => (window.print = window.showPrintLayout));

    await page.getByRole('button', {name: 'Print evacuation list'}).click();

    await expect(page.getByRole('heading')).toHaveText(['Evacuation list']);
    await expect(page.getByRole('rowheader')).toHaveText(['Arjun Rao', 'Daniel Okafor']);
  });

  test('shares the evacuation list as text', async ({page}) => {
    const sharedTexts = await installShareSheet(page);
    await page.reload();

    await page.getByRole('button', {name: 'Share evacuation list'}).click();

    await expect.poll(() => sharedTexts.join()).toMatch(/Arjun Rao.*Daniel Okafor/s);
  });

  test('checks the visitor out', async ({page}) => {
    await page.getByRole('button', {name: 'Check out Daniel Okafor'}).click();
    await pressDialogButton(page, 'Check out');

    await expect(page.getByRole('row', {name: 'Today'})).toHaveText([/Arjun Rao/]);
  });
});
