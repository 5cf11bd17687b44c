/** The tables, job queue included, with a row that holds `value` as text or as raw bytes. */
export async function findTablesContaining(database, value) {
  const tables = await database.queryRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name
     FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const hexValue = Buffer.from(value).toString('hex');
  const textValue = typeof value === 'string' ? value : hexValue;
  const matchingTables = [];
  for (const {name} of tables) {
    const match = await database.queryRow(
      `SELECT 1 FROM ${name} stored_row
       WHERE strpos(lower(stored_row::text), lower($1)) > 0 OR strpos(stored_row::text, $2) > 0`,
      [textValue, hexValue],
    );
    if (match) matchingTables.push(name);
  }
  return matchingTables;
}
