export function listChainLevels(db, orgId, subject) {
  return db.queryRows(
    `SELECT level, kind, name, approver_ids
     FROM approval_chain_levels
     JOIN approval_chains ON approval_chains.id = chain_id
     WHERE org_id = $1 AND subject = $2
     ORDER BY level`,
    [orgId, subject],
  );
}

export async function replaceChain(db, {orgId, subject, levels, editedAt}) {
  const chain = await db.queryRow(
    `INSERT INTO approval_chains (org_id, subject, edited_at) VALUES ($1, $2, $3)
     ON CONFLICT (org_id, subject) DO UPDATE SET edited_at = $3
     RETURNING id`,
    [orgId, subject, editedAt],
  );
  await db.execute('DELETE FROM approval_chain_levels WHERE chain_id = $1', [chain.id]);
  for (const [index, {kind, name, approverIds}] of levels.entries()) {
    await db.execute(
      `INSERT INTO approval_chain_levels (chain_id, level, kind, name, approver_ids)
       VALUES ($1, $2, $3, $4, $5)`,
      [chain.id, index + 1, kind, name, approverIds],
    );
  }
}

export async function hasEditedChain(db, orgId) {
  const chain = await db.queryRow(
    'SELECT id FROM approval_chains WHERE org_id = $1 AND edited_at IS NOT NULL',
    [orgId],
  );
  return chain !== null;
}

export function listEmployeesByIds(db, orgId, personIds) {
  return db.queryRows(
    `SELECT id, name, active, roles FROM people
     WHERE org_id = $1 AND id = ANY ($2)
     ORDER BY sort_name, id`,
    [orgId, personIds],
  );
}

export async function removePersonFromChains(db, {id, orgId}) {
  await db.execute(
    `UPDATE approval_chain_levels SET approver_ids = array_remove(approver_ids, $2)
     WHERE chain_id IN (SELECT id FROM approval_chains WHERE org_id = $1)`,
    [orgId, id],
  );
}
