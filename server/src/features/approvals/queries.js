const APPROVAL_COLUMNS = `
  approvals.id, approvals.org_id, subject, subject_id, approval_round, requester_id, host_id,
  approvals.status, approvals.level, submitted_at,
  (SELECT name FROM people WHERE id = requester_id) AS requester_name`;

export function findLatestApproval(db, {subject, subjectId}) {
  return db.queryRow(
    `SELECT ${APPROVAL_COLUMNS} FROM approvals
     WHERE subject = $1 AND subject_id = $2
     ORDER BY approval_round DESC
     LIMIT 1`,
    [subject, subjectId],
  );
}

/** Serialises changes to a round and its steps. Returns null if no round is pending. */
export function lockPendingApproval(db, {subject, subjectId}) {
  return db.queryRow(
    `SELECT ${APPROVAL_COLUMNS} FROM approvals
     WHERE subject = $1 AND subject_id = $2 AND status = 'pending'
     FOR NO KEY UPDATE`,
    [subject, subjectId],
  );
}

export function insertApproval(db, {orgId, subject, subjectId, requesterId, hostId}, submittedAt) {
  return db.queryRow(
    `INSERT INTO approvals
       (org_id, subject, subject_id, requester_id, host_id, submitted_at, approval_round)
     VALUES ($1, $2, $3, $4, $5, $6, (SELECT count(*) + 1 FROM approvals WHERE subject_id = $3))
     RETURNING ${APPROVAL_COLUMNS}`,
    [orgId, subject, subjectId, requesterId, hostId, submittedAt],
  );
}

export async function updateApproval(db, approvalId, {status, level}) {
  await db.execute('UPDATE approvals SET status = $2, level = $3 WHERE id = $1', [
    approvalId,
    status,
    level,
  ]);
}

export async function insertStep(db, approval, {level, kind, name, candidateIds}) {
  await db.execute(
    `INSERT INTO approval_steps (org_id, approval_id, level, kind, name, candidate_ids)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [approval.orgId, approval.id, level, kind, name, candidateIds],
  );
}

/** The steps of every round. An unreached step has its candidates as assigneeNames. */
export function listSteps(db, {subject, subjectId}) {
  return db.queryRows(
    `SELECT steps.id, approval_round, steps.level, steps.kind, steps.name, steps.status,
       candidate_ids, assignee_ids, assignment, approver_id, comment, decided_at,
       (SELECT name FROM people WHERE id = approver_id) AS approver_name,
       ARRAY(
         SELECT name FROM people
         WHERE active
           AND id = ANY (CASE steps.status WHEN 'unreached' THEN candidate_ids ELSE assignee_ids END)
         ORDER BY sort_name
       ) AS assignee_names,
       count(*) OVER (PARTITION BY approval_id) AS level_count
     FROM approval_steps AS steps
     JOIN approvals ON approvals.id = approval_id
     WHERE subject = $1 AND subject_id = $2
     ORDER BY approval_round, steps.level`,
    [subject, subjectId],
  );
}

export async function markStepPending(db, {id, level}, reachedAt) {
  await db.execute(
    `UPDATE approval_steps SET status = 'pending', reached_at = $3
     WHERE approval_id = $1 AND level = $2`,
    [id, level, reachedAt],
  );
}

export async function markStepWithdrawn(db, {id, level}) {
  await db.execute(
    `UPDATE approval_steps SET status = 'withdrawn' WHERE approval_id = $1 AND level = $2`,
    [id, level],
  );
}

export async function setStepAssignees(db, stepId, {assignment, assigneeIds}) {
  await db.execute('UPDATE approval_steps SET assignment = $2, assignee_ids = $3 WHERE id = $1', [
    stepId,
    assignment,
    assigneeIds,
  ]);
}

export async function setStepDecision(db, stepId, {decision, comment, approverId, decidedAt}) {
  await db.execute(
    `UPDATE approval_steps SET status = $2, comment = $3, approver_id = $4, decided_at = $5
     WHERE id = $1`,
    [stepId, decision, comment, approverId, decidedAt],
  );
}

/** Locks the pending rounds whose assignees can depend on the person's roles or active flag. */
export function lockApprovalsAffectedBy(db, {orgId, personId, isAdmin}) {
  return db.queryRows(
    `SELECT ${APPROVAL_COLUMNS}
     FROM approval_steps AS steps
     JOIN approvals ON approvals.id = approval_id
     WHERE steps.org_id = $1 AND steps.status = 'pending' AND approvals.status = 'pending'
       AND ($2 = ANY (candidate_ids || assignee_ids) OR ($3 AND assignment <> 'chain'))
     ORDER BY sequence_number
     FOR NO KEY UPDATE OF approvals`,
    [orgId, personId, isAdmin],
  );
}

/** Marks one overdue step as reminded and returns its round with assigneeIds, or null. */
export function claimOverdueApproval(db, {reachedBefore, remindedAt}) {
  return db.queryRow(
    `UPDATE approval_steps SET reminded_at = $2
     FROM approvals
     WHERE approvals.id = approval_id AND approval_steps.id = (
       SELECT id FROM approval_steps
       WHERE status = 'pending' AND reminded_at IS NULL AND reached_at < $1
       LIMIT 1
       FOR NO KEY UPDATE SKIP LOCKED
     )
     RETURNING ${APPROVAL_COLUMNS}, assignee_ids`,
    [reachedBefore, remindedAt],
  );
}

/** As on the visit's screen, a visitor gets only the comment of a rejection. */
export function listDecisionsInvolving(db, personId) {
  return db.queryRows(
    `SELECT subject, subject_id, approval_round, steps.level, steps.status AS decision,
       CASE WHEN approver_id = $1 OR subject <> 'visit' OR steps.status = 'rejected'
         THEN comment END AS comment,
       decided_at, requester_id = $1 AS is_own_request
     FROM approval_steps AS steps
     JOIN approvals ON approvals.id = approval_id
     WHERE decided_at IS NOT NULL
       AND (approver_id = $1
         OR approval_id = ANY (ARRAY(SELECT id FROM approvals WHERE requester_id = $1)))
     ORDER BY decided_at`,
    [personId],
  );
}

export async function removePersonFromSteps(db, {id, orgId}) {
  await db.execute(
    `UPDATE approval_steps
     SET candidate_ids = array_remove(candidate_ids, $2),
         assignee_ids = array_remove(assignee_ids, $2),
         comment = CASE WHEN approver_id = $2 THEN NULL ELSE comment END
     WHERE org_id = $1 AND $2 = ANY (candidate_ids || assignee_ids)`,
    [orgId, id],
  );
}
