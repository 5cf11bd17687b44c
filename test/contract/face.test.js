import {MAX_DAILY_ENROLMENT_TRIES} from '@portico/domain/face';
import {createEmployee, createOrganisation} from '../factories/accounts.js';
import {
  createConsentingEmployee,
  createDuplicateEnrolment,
  createEnrolledEmployee,
  createFrames,
  FACE_RESULTS,
  grantConsent,
  submitEnrolment,
} from '../factories/face.js';
import {setUpContractSuite} from './contractSuite.js';

const testContract = setUpContractSuite();

testContract('consent and enrolment', async server => {
  const employee = await createEmployee(server, await createOrganisation(server));
  await submitEnrolment(employee);
  await employee.api.post('/me/consent', {decision: 'declined'});
  await employee.api.post('/me/consent', {version: 99});
  await grantConsent(employee);
  await submitEnrolment(employee, {frames: createFrames().slice(1)});
  await submitEnrolment(employee);
  await employee.api.get('/me/face');
});

testContract('failed enrolments up to the daily limit', async server => {
  const employee = await createConsentingEmployee(server, await createOrganisation(server));
  server.faceEngine.setResult(FACE_RESULTS.tooDark);
  await submitEnrolment(employee);
  server.faceEngine.setResult(FACE_RESULTS.spoof);
  for (let count = 0; count < MAX_DAILY_ENROLMENT_TRIES; count++) await submitEnrolment(employee);
});

testContract('withdrawal and a reset request', async server => {
  const employee = await createEnrolledEmployee(server, await createOrganisation(server));
  await employee.api.delete('/me/consent');
  await employee.api.get('/me/face');
  await grantConsent(employee);
  await submitEnrolment(employee);
  await employee.api.post('/face/reset-request');
});

testContract('a held enrolment', async server => {
  const organisation = await createOrganisation(server);
  const {duplicate} = await createDuplicateEnrolment(server, organisation);
  await submitEnrolment(duplicate);
  await duplicate.api.get('/me/face');
  await organisation.admin.api.get('/security/summary');
});
