import {expect, test} from 'vitest';
import {createEmployee, createOrganisation, reloadPerson} from '../factories/accounts.js';
import {grantConsent, submitEnrolment} from '../factories/face.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = setUpTestServer();

test('acceptance check 2: an invited employee enrols and faceStatus becomes enrolled', async () => {
  const employee = await createEmployee(server, await createOrganisation(server));
  await grantConsent(employee);

  const response = await submitEnrolment(employee);

  expect(response.body.faceStatus).toBe('enrolled');
  expect((await reloadPerson(employee)).faceStatus).toBe('enrolled');
});
