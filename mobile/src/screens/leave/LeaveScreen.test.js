import {screen} from '@testing-library/react-native';
import {createTeam, createTeamWithLeave} from '../../../../test/factories/leave.js';
import {NETWORK_ERROR} from '../../../../test/fakeServer/axiosAdapter.js';
import {createFakeServer, getTopLayer, pressButton, renderApp} from '../../../test/index.js';

async function renderLeave(createData = createTeamWithLeave, server = createFakeServer()) {
  const {employee} = await createData(server);
  await renderApp({server, person: employee, screen: 'Leave'});
}

describe('dashboard', () => {
  test('shows each balance with its pending days', async () => {
    await renderLeave();

    expect(await screen.findByLabelText('Annual: 17 of 20 days left')).toBeVisible();
    expect(screen.getByText('2 pending')).toBeVisible();
  });

  test('invites a first request', async () => {
    await renderLeave(createTeam);

    expect(await screen.findByText('No leave requests yet')).toBeVisible();
  });

  test('lists who is away on a tapped day', async () => {
    await renderLeave();

    await pressButton(/^Wednesday, 17 March/);

    expect(getTopLayer().getByText('Tomás Alvarez')).toBeVisible();
  });

  test('starts a request from a tapped day', async () => {
    await renderLeave();
    await pressButton('Tuesday, 9 March');

    await pressButton('Apply for this day');

    expect(await screen.findAllByText('9 Mar 2027')).toHaveLength(2);
  });

  test('shows a month of six weeks', async () => {
    await renderLeave();

    await pressButton('Next month');
    await pressButton('Next month');

    expect(screen.getByRole('button', {name: 'Monday, 31 May'})).toBeVisible();
  });

  test('offers a retry when the calendar fails to load', async () => {
    const server = createFakeServer();
    server.stubRoute('GET /leave-calendar', NETWORK_ERROR);

    await renderLeave(createTeam, server);

    expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
  });
});

describe('request detail', () => {
  test('names the approver that a pending request waits for', async () => {
    await renderLeave();

    await pressButton(/22–23 March/);

    expect(await screen.findByText('Waiting for Lena Schmidt')).toBeVisible();
  });

  test("shows the approver's reason for a rejection", async () => {
    await renderLeave();

    await pressButton(/Rejected/);

    expect(await screen.findByText('The audit is on that day')).toBeVisible();
  });

  test('cancels approved leave after a confirmation', async () => {
    await renderLeave();
    await pressButton(/15–17 March/);
    await pressButton('Cancel request');

    await pressButton('Cancel leave');

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });
});
