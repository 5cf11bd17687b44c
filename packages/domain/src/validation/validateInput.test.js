import fc from 'fast-check';
import {expect, test} from 'vitest';
import {object} from 'yup';
import {
  dateField,
  emailField,
  nameField,
  numberField,
  timestampField,
  uuidField,
} from './fields.js';
import {validateInput} from './validateInput.js';

const schema = object({
  name: nameField(5),
  email: emailField(),
  id: uuidField(),
  date: dateField(),
  start: timestampField(),
  radiusM: numberField(50, 1000),
});

function captureError(input) {
  try {
    validateInput(schema, input);
    return null;
  } catch (error) {
    return error;
  }
}

test.each([
  [{email: ' Ana@Example.ORG '}, {email: 'ana@example.org'}],
  [{name: ' A\n B '}, {name: 'A B'}],
  [{radiusM: '50,5'}, {radiusM: 50.5}],
  [{isAdmin: true}, {}],
])('casts %j to %j', (input, expected) => {
  expect(validateInput(schema, input)).toEqual(expected);
});

test.each([
  ['date', '2027-02-29', 'date'],
  ['date', '9999-01-01', 'date'],
  ['start', '2027-03-01T09:00:00', 'date'],
  ['email', 'a@example.org, b@example.org', 'email'],
  ['name', 'Meera Nair', 'maxLength'],
  ['radiusM', 'Infinity', 'max'],
])('refuses %s %j with the rule %s', (field, value, rule) => {
  expect(captureError({[field]: value}).details.fields[field].rule).toBe(rule);
});

test('names the field and the received number in the message', () => {
  expect(captureError({radiusM: 20}).message).toBe(
    'radiusM must be greater than or equal to 50, received 20',
  );
});

test('throws nothing but VALIDATION_FAILED for any JSON value in any field', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(schema.fields)), fc.jsonValue(), (field, value) => {
      expect([undefined, 'VALIDATION_FAILED']).toContain(captureError({[field]: value})?.code);
      expect(captureError({[field]: value})).not.toBeInstanceOf(TypeError);
    }),
  );
});
