import {randomInt, timingSafeEqual} from 'node:crypto';
import {
  DEFAULT_LANGUAGE,
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SESSION_TTL_DAYS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {addDuration} from '../../platform/time.js';
import {createToken, hashToken, TOKEN_PREFIXES} from '../../platform/tokens.js';
import {describeAccount} from '../me/service.js';
import * as queries from './queries.js';
import {buildSignInEmail} from './signInEmail.js';

const EMAIL_LIMIT = {name: 'sign-in-email', count: 5, windowSeconds: 600};
// Bounds guessing at 100 of a million codes a day.
const DAILY_EMAIL_LIMIT = {name: 'sign-in-email-daily', count: 20, windowSeconds: 86400};
// Covers both requests of a sign-in, for 1,500 people behind one address.
const ADDRESS_LIMIT = {name: 'sign-in-address', count: 3000, windowSeconds: 600};

function hashSignInCode({encryption}, email, code) {
  return encryption.computeHmac('sign-in-code', `${email}:${code}`);
}

export async function sendSignInCode(context, {email, language = DEFAULT_LANGUAGE}, ipAddress) {
  await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
  await context.rateLimiter.consume(EMAIL_LIMIT, email);
  await context.rateLimiter.consume(DAILY_EMAIL_LIMIT, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await queries.replaceSignInCode(context.database, {
    email,
    codeHash: hashSignInCode(context, email, code),
    expiresAt: addDuration(context.clock.now(), {minutes: SIGN_IN_CODE_TTL_MINUTES}),
  });
  try {
    // Sent directly, because a job would store the code.
    await context.mailer.sendMail(buildSignInEmail({email, language, code}), {isUrgent: true});
  } catch (error) {
    context.logger.warn({code: error.code}, 'sign-in email failed');
    throw new ApiError('MAIL_UNAVAILABLE', 'the SMTP server did not accept the message');
  }
}

function assertCodeUsable(storedCode, currentTime) {
  if (!storedCode || storedCode.expiresAt <= currentTime) {
    throw new ApiError('CODE_EXPIRED', 'code has expired or was already used');
  }
  if (storedCode.attemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS) {
    throw new ApiError(
      'CODE_ATTEMPTS_EXCEEDED',
      `code allows ${MAX_SIGN_IN_CODE_ATTEMPTS} incorrect attempts`,
    );
  }
}

async function createSession(context, db, {email, deviceId, language = DEFAULT_LANGUAGE}) {
  const currentTime = context.clock.now();
  const person = await queries.findOrCreatePerson(db, {email, language, createdAt: currentTime});
  const token = createToken(TOKEN_PREFIXES.session);
  await queries.insertSession(db, {
    tokenHash: hashToken(token),
    personId: person.id,
    deviceId,
    expiresAt: addDuration(currentTime, {days: SESSION_TTL_DAYS}),
  });
  return {token, person: await describeAccount(context, db, person.id)};
}

export async function verifySignInCode(context, input, ipAddress) {
  const {email, code} = input;
  await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
  const session = await context.transact(async db => {
    const storedCode = await queries.lockSignInCode(db, email);
    assertCodeUsable(storedCode, context.clock.now());
    if (!timingSafeEqual(storedCode.codeHash, hashSignInCode(context, email, code))) {
      await queries.incrementAttemptCount(db, email);
      return new ApiError('CODE_INCORRECT', 'code does not match', {
        remainingAttempts: MAX_SIGN_IN_CODE_ATTEMPTS - storedCode.attemptCount - 1,
      });
    }
    await queries.deleteSignInCode(db, email);
    return createSession(context, db, input);
  });
  await context.rateLimiter.reset(EMAIL_LIMIT, email);
  await context.rateLimiter.reset(DAILY_EMAIL_LIMIT, email);
  return session;
}

/** Returns the token's person with `sessionId` and `deviceId`, or null. Use extends a session. */
export async function findActor({database, clock}, token) {
  const actor = await queries.findSessionPerson(database, hashToken(token), clock.now());
  const expiresAt = addDuration(clock.now(), {days: SESSION_TTL_DAYS});
  // Extending at most once a week keeps reads free of writes.
  if (actor && addDuration(actor.sessionExpiresAt, {weeks: 1}) < expiresAt) {
    await queries.updateSessionExpiry(database, actor.sessionId, expiresAt);
  }
  return actor;
}

export async function endSession({database, realtime, actor}) {
  await queries.deleteSession(database, actor.sessionId);
  realtime.disconnectSession(actor.sessionId);
}

export async function endPersonSessions({realtime}, db, personId) {
  await queries.deletePersonSessions(db, personId);
  db.afterCommit(() => realtime.disconnectPerson(personId));
}
