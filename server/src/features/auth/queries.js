import {PERSON_COLUMNS} from '../people/queries.js';

export async function replaceSignInCode(db, {email, codeHash, expiresAt}) {
  await db.execute(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

export function lockSignInCode(db, email) {
  return db.queryRow(
    'SELECT code_hash, attempt_count, expires_at FROM sign_in_codes WHERE email = $1 FOR UPDATE',
    [email],
  );
}

export async function incrementAttemptCount(db, email) {
  await db.execute('UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1', [
    email,
  ]);
}

export async function deleteSignInCode(db, email) {
  await db.execute('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export function findOrCreatePerson(db, {email, language, createdAt}) {
  // The no-op update makes RETURNING yield an existing row.
  return db.queryRow(
    `INSERT INTO people (email, language, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET language = people.language
     RETURNING ${PERSON_COLUMNS}`,
    [email, language, createdAt],
  );
}

export async function insertSession(db, {tokenHash, personId, deviceId, expiresAt}) {
  await db.execute(
    'INSERT INTO sessions (token_hash, person_id, device_id, expires_at) VALUES ($1, $2, $3, $4)',
    [tokenHash, personId, deviceId, expiresAt],
  );
}

export function findSessionPerson(db, tokenHash, currentTime) {
  return db.queryRow(
    `SELECT ${PERSON_COLUMNS}, sessions.id AS session_id, sessions.device_id,
            sessions.expires_at AS session_expires_at
     FROM sessions JOIN people ON people.id = sessions.person_id
     WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
    [tokenHash, currentTime],
  );
}

export async function updateSessionExpiry(db, sessionId, expiresAt) {
  await db.execute('UPDATE sessions SET expires_at = $2 WHERE id = $1', [sessionId, expiresAt]);
}

export async function deleteSession(db, sessionId) {
  await db.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deletePersonSessions(db, personId) {
  await db.execute('DELETE FROM sessions WHERE person_id = $1', [personId]);
}

export async function deleteExpiredCredentials(db, currentTime) {
  await db.execute('DELETE FROM sessions WHERE expires_at <= $1', [currentTime]);
  await db.execute('DELETE FROM sign_in_codes WHERE expires_at <= $1', [currentTime]);
}
