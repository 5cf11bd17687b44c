import {expect, test} from 'vitest';
import {createOrganisation, signInAs} from '../../../../test/factories/accounts.js';
import {
  createVisitor,
  saveVisitorProfile,
  VISITOR_PROFILE,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

test('makes a new account a visitor', async () => {
  const person = await saveVisitorProfile(await signInAs(server));

  expect(person).toMatchObject({
    ...VISITOR_PROFILE,
    kind: 'visitor',
    govId: null,
    hasBookedVisit: false,
  });
});

test('accepts a visitor without a company', async () => {
  const person = await saveVisitorProfile(await signInAs(server), {company: ''});

  expect(person.company).toBeNull();
});

test.each([
  ['name', ' '],
  ['phone', 'call me'],
  ['phone', '12345'],
])('names the field when %s is %j', async (field, value) => {
  const {api} = await signInAs(server);

  const response = await api.put('/me/visitor-profile', {...VISITOR_PROFILE, [field]: value});

  expect(Object.keys(response.body.error.details.fields)).toEqual([field]);
});

test('returns 409 ALREADY_EMPLOYEE for an employee', async () => {
  const {admin} = await createOrganisation(server);

  const response = await admin.api.put('/me/visitor-profile', VISITOR_PROFILE);

  expect(getErrorOutcome(response)).toEqual([409, 'ALREADY_EMPLOYEE']);
});

test('returns a verified ID to pending when the name changes', async () => {
  const person = await saveVisitorProfile(await createVisitor(server), {name: 'Victor Hale'});

  expect(person.govId).toMatchObject({status: 'pending', reason: 'name_changed'});
});
