const FOREIGN_KEY_VIOLATION = '23503';

/** Runs a DELETE in a transaction. Returns false, deleting nothing, if a foreign key forbids it. */
export async function deleteIfUnreferenced(transaction, sql, values) {
  await transaction.execute('SAVEPOINT before_delete');
  try {
    await transaction.execute(sql, values);
    return true;
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    await transaction.execute('ROLLBACK TO SAVEPOINT before_delete');
    return false;
  }
}
