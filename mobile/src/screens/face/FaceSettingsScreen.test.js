import {screen} from '@testing-library/react-native';
import {createEmployee, reloadPerson} from '../../../../test/factories/accounts.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {
  getCurrentScreenName,
  pressButton,
  renderApp,
  setUpOrganisation,
} from '../../../test/index.js';

async function openSettings(createPerson, options) {
  const {server, organisation} = await setUpOrganisation();
  const person = await createPerson(server, organisation);
  await renderApp({server, person, screen: 'FaceSettings', ...options});
  return person;
}

test('shows when consent was given', async () => {
  await openSettings(createEnrolledEmployee);

  expect(await screen.findByText('Given on 1 Mar 2027')).toBeOnTheScreen();
});

test('says what withdrawal deletes before it acts', async () => {
  const employee = await openSettings(createEnrolledEmployee);

  await pressButton('Withdraw consent');

  expect(screen.getByText(/portrait and face template are deleted now/)).toBeOnTheScreen();
  expect((await reloadPerson(employee)).faceStatus).toBe('enrolled');
});

test('withdraws consent', async () => {
  await openSettings(createEnrolledEmployee);

  await pressButton('Withdraw consent');
  await pressButton('Withdraw and delete');

  expect(await screen.findByText('Withdrawn on 1 Mar 2027')).toBeOnTheScreen();
});

test('asks an admin for re-enrolment', async () => {
  await openSettings(createEnrolledEmployee);

  await pressButton('Ask to enrol again');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('leads a person without a face to enrolment', async () => {
  await openSettings(createEmployee);

  await pressButton('Enrol your face');

  expect(getCurrentScreenName()).toBe('FaceEnrolment');
});

test('offers a retry when offline', async () => {
  await openSettings(createEnrolledEmployee, {isOffline: true});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
