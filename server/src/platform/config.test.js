import {expect, test} from 'vitest';
import {buildTestEnvironment} from '../../../test/support/testEnvironment.js';
import {readConfig} from './config.js';

const environment = buildTestEnvironment('postgres://127.0.0.1/portico');

test('names every missing variable', () => {
  expect(() => readConfig({MAIL_FROM: 'portico@example.test'})).toThrow(
    'Missing environment variables: DATABASE_URL, SMTP_URL, APP_SECRET, PUBLIC_URL',
  );
});

test.each([
  ['APP_SECRET', 'a'.repeat(31)],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'portico.example.test'],
  ['SMTP_URL', 'https://mail.example.test'],
])('names %s when its value is %j', (name, value) => {
  expect(() => readConfig({...environment, [name]: value})).toThrow(`${name} must`);
});

test('defaults to loopback, no trusted proxy and public webhooks only', () => {
  expect(readConfig(environment)).toMatchObject({
    host: '127.0.0.1',
    trustedProxyCount: 0,
    allowPrivateWebhooks: false,
  });
});
