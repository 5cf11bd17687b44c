import {convertToCamelCase} from './database.js';

// Small enough that handling one batch does not delay other requests.
const BATCH_ROW_COUNT = 200;

/** Yields `{columnNames, rows}`, with rows as arrays, at least once. Holds one connection. */
export async function* readInBatches(pool, {sql, values}) {
  const client = await pool.connect();
  function fetchBatch() {
    const batch = client.query({text: `FETCH ${BATCH_ROW_COUNT} FROM batches`, rowMode: 'array'});
    // The consumer can stop before this promise is awaited.
    batch.catch(() => {});
    return batch;
  }

  let isComplete = false;
  try {
    await client.query('BEGIN READ ONLY; SET LOCAL cursor_tuple_fraction = 1');
    await client.query(`DECLARE batches NO SCROLL CURSOR FOR ${sql}`, values);
    let nextBatch = fetchBatch();
    while (nextBatch) {
      const {fields, rows} = await nextBatch;
      // PostgreSQL produces the next batch while the consumer handles this one.
      nextBatch = rows.length === BATCH_ROW_COUNT ? fetchBatch() : null;
      yield {columnNames: fields.map(field => convertToCamelCase(field.name)), rows};
    }
    await client.query('COMMIT');
    isComplete = true;
  } finally {
    // Destroying the connection ends an unfinished transaction and its query.
    client.release(!isComplete);
  }
}
