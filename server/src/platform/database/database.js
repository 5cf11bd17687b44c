import {ApiError} from '@portico/domain/errors';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z0-9])/g, (_match, letter) => letter.toUpperCase());
}

/** Wraps a pool or client. Rows have camelCase keys. */
export function createDatabase(connection) {
  async function queryRows(sql, values) {
    const {fields, rows} = await connection.query({text: sql, values, rowMode: 'array'});
    const keys = fields.map(field => convertToCamelCase(field.name));
    return rows.map(columnValues => {
      const row = {};
      keys.forEach((key, index) => (row[key] = columnValues[index]));
      return row;
    });
  }

  /** Returns the first row, or null. */
  async function queryRow(sql, values) {
    const [row = null] = await queryRows(sql, values);
    return row;
  }

  return {queryRows, queryRow, execute: (sql, values) => connection.query(sql, values)};
}

async function commitWork(pool, work) {
  const client = await pool.connect();
  const commitCallbacks = [];
  let result;
  let rollbackError;
  try {
    await client.query('BEGIN');
    result = await work({
      ...createDatabase(client),
      afterCommit: callback => commitCallbacks.push(callback),
    });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').catch(failure => (rollbackError = failure));
    throw error;
  } finally {
    client.release(rollbackError);
  }
  commitCallbacks.forEach(callback => callback());
  return result;
}

/**
 * Runs `work(transaction)` and returns its result after the commit; a deadlock runs it again.
 * A thrown error rolls back. A returned ApiError commits and is then thrown, for a refusal that
 * must leave a record, such as a failed face attempt.
 */
export async function runTransaction(pool, work) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      const result = await commitWork(pool, work);
      if (result instanceof ApiError) throw result;
      return result;
    } catch (error) {
      if (error.code !== DEADLOCK_DETECTED || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}
