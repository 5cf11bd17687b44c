// @vitest-environment happy-dom
import {emailField, numberField} from '@portico/domain/validation';
import {act} from '@testing-library/react';
import {expect, test, vi} from 'vitest';
import {object} from 'yup';
import {renderClientHook} from '../../test/renderClientHook.js';
import {useForm} from './useForm.js';

const schema = object({email: emailField().required(), radiusM: numberField(50, 1000)});
const initialValues = {email: ' Meera@Example.test ', radiusM: '200'};
const EMAIL_REFUSAL = {code: 'VALIDATION_FAILED', details: {fields: {email: {rule: 'email'}}}};

async function renderForm(onSubmit = vi.fn(), options) {
  const {result} = await renderClientHook(() =>
    useForm({schema, initialValues, onSubmit, ...options}),
  );
  return result;
}

test('submits the values cast by the schema', async () => {
  const onSubmit = vi.fn();
  const form = await renderForm(onSubmit);

  await act(() => form.current.submit());

  expect(onSubmit).toHaveBeenCalledWith({email: 'meera@example.test', radiusM: 200});
});

test('submits once on a double press', async () => {
  const onSubmit = vi.fn();
  const form = await renderForm(onSubmit);

  await act(() => Promise.all([form.current.submit(), form.current.submit()]));

  expect(onSubmit).toHaveBeenCalledOnce();
});

test('shows no error while a field is being typed in', async () => {
  const form = await renderForm();

  act(() => form.current.setValue('radiusM', '2'));

  expect(form.current.getField('radiusM').error).toBeUndefined();
});

test('shows the translated rule once an edited field loses focus', async () => {
  const form = await renderForm();

  act(() => form.current.setValue('radiusM', '2'));
  act(() => form.current.getField('radiusM').onBlur());

  expect(form.current.getField('radiusM').error).toBe('Enter 50 or more');
});

test('shows a server field error on its field only', async () => {
  const form = await renderForm(() => Promise.reject(EMAIL_REFUSAL));

  await act(() => form.current.submit());

  expect(form.current.getField('email').error).toMatch('Enter an email address');
  expect(form.current.errorText).toBeUndefined();
});

test('clears a server field error when the value changes', async () => {
  const form = await renderForm(() => Promise.reject(EMAIL_REFUSAL));
  await act(() => form.current.submit());

  act(() => form.current.setValue('email', 'arjun@example.test'));

  expect(form.current.getField('email').error).toBeUndefined();
});

test('keeps the values and shows errorText after a failure', async () => {
  const form = await renderForm(() => Promise.reject({code: 'NO_CONNECTION'}));
  act(() => form.current.setValue('radiusM', '300'));

  await act(() => form.current.submit());

  expect(form.current).toMatchObject({
    errorText: 'No connection',
    isDirty: true,
    values: {radiusM: '300'},
  });
});
