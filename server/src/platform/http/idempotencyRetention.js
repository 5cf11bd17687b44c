import {addDuration} from '../time.js';

// A key outlives its outcome, which holds personal data: an offline queue can retry weeks later.
const OUTCOME_RETENTION_HOURS = 48;
const KEY_RETENTION_DAYS = 90;

export async function deleteExpiredIdempotencyKeys({database, clock}) {
  await database.execute('DELETE FROM idempotency_keys WHERE created_at < $1', [
    addDuration(clock.now(), {days: -KEY_RETENTION_DAYS}),
  ]);
  await database.execute(
    'UPDATE idempotency_keys SET outcome = NULL WHERE created_at < $1 AND outcome IS NOT NULL',
    [addDuration(clock.now(), {hours: -OUTCOME_RETENTION_HOURS})],
  );
}

/**
 * Deletes a person's own keys, and clears the outcomes that mention them among those stored for
 * callers of orgIds and for visitors.
 */
export async function eraseIdempotencyRecords({encryption}, transaction, person, orgIds) {
  await transaction.execute('DELETE FROM idempotency_keys WHERE caller_id = $1', [person.id]);
  const records = await transaction.queryRows(
    `SELECT caller_id, key, outcome FROM idempotency_keys
     WHERE outcome IS NOT NULL AND (org_id IS NULL OR org_id = ANY ($1))`,
    [orgIds],
  );
  const identifiers = [person.id, person.email, person.name]
    .filter(Boolean)
    .map(value => JSON.stringify(value));
  for (const {callerId, key, outcome} of records) {
    const json = encryption.decrypt(outcome);
    if (!identifiers.some(identifier => json.includes(identifier))) continue;
    await transaction.execute(
      'UPDATE idempotency_keys SET outcome = NULL WHERE caller_id = $1 AND key = $2',
      [callerId, key],
    );
  }
}
