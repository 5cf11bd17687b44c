import {
  createInvitation,
  createOrganisation,
  reloadPerson,
  signInAs,
} from '../../../test/factories/accounts.js';
import {CAPTURE_TIMEOUT_MS, installCamera} from '../support/camera.js';
import {checkPage, expect, test} from '../support/index.js';

test('acceptance check 2: an invited employee enrols and faceStatus becomes enrolled', async ({
  page,
  server,
  signIn,
}) => {
  const invitation = await createInvitation(await createOrganisation(server));
  const invitee = await signInAs(server, invitation.email);
  await installCamera(page);
  await signIn(invitee);

  await page.getByRole('button', {name: 'Accept invitation'}).click();
  await page.getByRole('button', {name: 'I agree'}).click();
  await page.getByRole('button', {name: 'Start face scan'}).click();

  await expect(page.getByText('Face enrolled')).toBeVisible({timeout: CAPTURE_TIMEOUT_MS});
  expect((await reloadPerson(invitee)).faceStatus).toBe('enrolled');
  await checkPage(page, 'face-enrolled');
});
