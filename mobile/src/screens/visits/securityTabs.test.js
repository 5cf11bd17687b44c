import {screen} from '@testing-library/react-native';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {
  blockVisitor,
  bookVisit,
  createVisitor,
  getVisit,
} from '../../../../test/factories/visits.js';
import {createFakeServer, pressButton, renderApp, typeInto} from '../../../test/index.js';

async function renderSecurityTab(tab, arrange) {
  const server = createFakeServer();
  const organisation = await createOrganisation(server);
  const visitor = await createVisitor(server, {idStatus: 'manual_review', idNumber: 'L898902C3'});
  const visit = await bookVisit(visitor, organisation);
  await arrange?.(organisation, visitor);
  await renderApp({server, person: organisation.admin, screen: 'Security', params: {tab}});
  return {visitor, visit};
}

describe('ID reviews', () => {
  async function renderReview() {
    const scenario = await renderSecurityTab('idReviews');
    await pressButton('Daniel Okafor');
    return scenario;
  }

  test('say why each ID needs a review', async () => {
    await renderSecurityTab('idReviews');

    expect(await screen.findByText('Name differs from the scan')).toBeOnTheScreen();
  });

  test('compare a typed number with the one on record', async () => {
    await renderReview();

    await typeInto('Number on the scan', 'l898902c3');
    await pressButton('Compare');

    expect(screen.getByText('This is the number that the visitor typed.')).toBeOnTheScreen();
  });

  test('drop an ID that has been verified', async () => {
    await renderReview();

    await pressButton('Verify ID');

    expect(await screen.findByText('No IDs to review')).toBeOnTheScreen();
  });

  test('fail an ID with a reason', async () => {
    const {visitor, visit} = await renderReview();

    await pressButton('Reject');
    await typeInto('Reason for rejecting', 'The photo is covered');
    await pressButton('Reject ID');

    expect((await getVisit(visitor, visit.id)).idCheck.status).toBe('failed');
  });
});

describe('blocks', () => {
  test('are listed with their reason', async () => {
    await renderSecurityTab('blocks', blockVisitor);

    expect(await screen.findByText('Refused a bag search')).toBeOnTheScreen();
  });

  test('are removed after a confirmation', async () => {
    await renderSecurityTab('blocks', blockVisitor);

    await pressButton('Unblock Daniel Okafor');
    await pressButton('Unblock');

    expect(await screen.findByText('No blocked visitors')).toBeOnTheScreen();
  });
});
