import {createOrganisation} from '../../../test/factories/accounts.js';
import {
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
} from '../../../test/factories/visits.js';
import {expect, test} from '../support/index.js';

async function rescheduleTo(page, time) {
  await page.getByRole('button', {name: 'Reschedule'}).click();
  await page.getByRole('radio', {name: time}).check();
  await page.getByRole('button', {name: 'Request new time'}).click();
}

test('acceptance check 8: the approver cannot approve a visit with a failed ID and sees "ID not verified"', async ({
  page,
  server,
  signIn,
}) => {
  const visitor = await createVisitor(server, {idStatus: 'failed'});
  const {id, host} = await createPendingVisit(server, await createOrganisation(server), {visitor});

  await signIn(host, `/approvals/visit/${id}`);

  await expect(page.getByRole('button', {name: 'Approve'})).toBeDisabled();
  await expect(page.getByText('ID not verified').last()).toBeVisible();
});

test('acceptance check 11: the Reschedule button is disabled after two reschedules', async ({
  page,
  server,
  signIn,
}) => {
  const {id, visitor} = await createApprovedVisit(server, await createOrganisation(server));
  await signIn(visitor, `/visits/${id}`);

  await rescheduleTo(page, '10:00');
  await rescheduleTo(page, '11:00');

  await expect(page.getByRole('button', {name: 'Reschedule'})).toBeDisabled();
  await expect(page.getByText('Mon 1 Mar, 11:00–12:00')).toBeVisible();
});
