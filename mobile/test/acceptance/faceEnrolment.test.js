import {screen} from '@testing-library/react-native';
import {createInvitation, reloadPerson, signInAs} from '../../../test/factories/accounts.js';
import {completeFaceCapture} from '../faceCamera.js';
import {getCurrentScreenName, pressButton, renderApp, setUpOrganisation} from '../index.js';

test('acceptance check 2: an invited employee enrols and faceStatus becomes enrolled', async () => {
  const {server, organisation} = await setUpOrganisation();
  const invitee = await signInAs(server, (await createInvitation(organisation)).email);
  await renderApp({server, person: invitee});

  await pressButton('Accept invitation');
  await pressButton('I agree');
  await pressButton('Start face scan');
  await completeFaceCapture();
  await screen.findByText('Face enrolled');
  await pressButton('Done');

  expect(getCurrentScreenName()).toBe('Home');
  expect((await reloadPerson(invitee)).faceStatus).toBe('enrolled');
});
