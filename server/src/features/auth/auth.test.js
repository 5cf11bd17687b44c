import {describe, expect, test, vi} from 'vitest';
import {createEmail, signInAs} from '../../../../test/factories/accounts.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

const requestCode = (email, language) =>
  server.createClient().post('/auth/code', {email, language});
const verifyCode = (email, code) => server.createClient().post('/auth/verify', {email, code});

async function issueCode() {
  const email = createEmail();
  await requestCode(email);
  const code = server.readSignInCode(email);
  return {email, code, incorrectCode: code === '000000' ? '111111' : '000000'};
}

describe('POST /auth/code', () => {
  test('replies the same for an existing and an unknown account', async () => {
    const {email} = await signInAs(server);

    const responses = [await requestCode(email), await requestCode(createEmail())];

    expect(responses.map(({status, body}) => [status, body])).toEqual([
      [204, undefined],
      [204, undefined],
    ]);
  });

  test('writes the email in the requested language', async () => {
    const email = createEmail();

    await requestCode(email, 'es');

    expect(server.mailer.listMessagesTo(email)[0].subject).toBe('Tu código de acceso a Portico');
  });

  test('returns 429 with Retry-After for the sixth request of one email', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count += 1) await requestCode(email);

    const response = await requestCode(email);

    expect(getErrorOutcome(response)).toEqual([429, 'RATE_LIMITED']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('accepts 200 people behind one address', async () => {
    const responses = await Promise.all(
      Array.from({length: 200}, () => requestCode(createEmail())),
    );

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([204]));
  });

  test('returns 503 MAIL_UNAVAILABLE when SMTP fails', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

    expect(getErrorOutcome(await requestCode(createEmail()))).toEqual([503, 'MAIL_UNAVAILABLE']);
  });
});

describe('POST /auth/verify', () => {
  test('stores the email trimmed and in lower case', async () => {
    const {email, code} = await issueCode();

    const response = await verifyCode(`  ${email.toUpperCase()} `, code);

    expect(response.body.person.email).toBe(email);
  });

  test('returns the same account on a second sign-in', async () => {
    const person = await signInAs(server);

    expect((await signInAs(server, person.email)).id).toBe(person.id);
  });

  test('accepts a code once, even from concurrent requests', async () => {
    const {email, code} = await issueCode();

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  test('returns 422 CODE_EXPIRED after 10 minutes', async () => {
    const {email, code} = await issueCode();
    server.clock.advanceTime({minutes: 10});

    expect(getErrorOutcome(await verifyCode(email, code))).toEqual([422, 'CODE_EXPIRED']);
  });

  test('reports the remaining attempts for an incorrect code', async () => {
    const {email, incorrectCode} = await issueCode();

    const {body} = await verifyCode(email, incorrectCode);

    expect(body.error).toMatchObject({code: 'CODE_INCORRECT', details: {remainingAttempts: 4}});
  });

  test('refuses the correct code after 5 incorrect ones', async () => {
    const {email, code, incorrectCode} = await issueCode();
    await Promise.all(Array.from({length: 5}, () => verifyCode(email, incorrectCode)));

    expect(getErrorOutcome(await verifyCode(email, code))).toEqual([422, 'CODE_ATTEMPTS_EXCEEDED']);
  });
});

describe('sessions', () => {
  test('keeps the token out of the database and the log', async () => {
    const {token, api} = await signInAs(server);
    await api.get('/me');

    expect(await findTablesContaining(server.database, token)).toEqual([]);
    expect(server.logLines.join('')).not.toContain(token);
  });

  test('returns 401 after sign-out', async () => {
    const {api} = await signInAs(server);

    await api.post('/auth/sign-out');

    expect(getErrorOutcome(await api.get('/me'))).toEqual([401, 'UNAUTHENTICATED']);
  });

  test('returns 401 after 90 days without use', async () => {
    const {api} = await signInAs(server);

    server.clock.advanceTime({days: 90});

    expect((await api.get('/me')).status).toBe(401);
  });

  test('extends a session that is in use', async () => {
    const {api} = await signInAs(server);
    server.clock.advanceTime({days: 60});
    await api.get('/me');

    server.clock.advanceTime({days: 60});

    expect((await api.get('/me')).status).toBe(200);
  });
});
