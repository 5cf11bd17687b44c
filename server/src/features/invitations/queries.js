import {buildContainsPattern} from '../../platform/database/likePattern.js';
import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const INVITATION_COLUMNS =
  'id, email, name, sort_name, roles, employee_number, manager_id, sent_at';

export function insertInvitations(db, {orgId, language, sentAt}, invitations) {
  return db.queryRows(
    `INSERT INTO invitations (id, org_id, email, name, roles, employee_number, manager_id,
                              manager_invitation_id, language, sent_at)
     SELECT coalesce(id, gen_random_uuid()), $1, email, name, roles, "employeeNumber", "managerId",
            "managerInvitationId", $2, $3
     FROM jsonb_to_recordset($4) AS invitation (
       id uuid, email text, name text, roles text[], "employeeNumber" text, "managerId" uuid,
       "managerInvitationId" uuid
     )
     RETURNING ${INVITATION_COLUMNS}`,
    [orgId, language, sentAt, JSON.stringify(invitations)],
  );
}

export async function selectInvitationPage(db, orgId, {search, cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${INVITATION_COLUMNS} FROM invitations
     WHERE org_id = $1
       AND ($2::text IS NULL OR sort_name LIKE fold_text($2) OR email LIKE fold_text($2))
       AND ($3::text IS NULL OR (sort_name, id) > ($3, $4))
     ORDER BY sort_name, id
     LIMIT $5`,
    [orgId, buildContainsPattern(search), ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, invitation => [invitation.sortName, invitation.id]);
}

export function listInvitationsTo(db, email) {
  return db.queryRows(
    `SELECT invitations.id, invitations.roles, organisations.name AS organisation_name
     FROM invitations JOIN organisations ON organisations.id = invitations.org_id
     WHERE invitations.email = $1
     ORDER BY invitations.sent_at DESC`,
    [email],
  );
}

export function findInvitationForEmail(db, invitationId) {
  return db.queryRow(
    `SELECT invitations.email, invitations.name, invitations.language,
            organisations.name AS organisation_name
     FROM invitations JOIN organisations ON organisations.id = invitations.org_id
     WHERE invitations.id = $1`,
    [invitationId],
  );
}

export function lockInvitationTo(db, email, invitationId) {
  return db.queryRow(
    `SELECT ${INVITATION_COLUMNS}, org_id, manager_invitation_id
     FROM invitations WHERE email = $1 AND id = $2 FOR UPDATE`,
    [email, invitationId],
  );
}

export async function isMember(db, orgId, email) {
  const row = await db.queryRow(
    'SELECT EXISTS (SELECT FROM people WHERE org_id = $1 AND email = $2)',
    [orgId, email],
  );
  return row.exists;
}

export async function hasInvitedAnyone(db, orgId) {
  const row = await db.queryRow(
    `SELECT EXISTS (SELECT FROM invitations WHERE org_id = $1)
         OR EXISTS (SELECT FROM people WHERE org_id = $1 OFFSET 1) AS has_invited`,
    [orgId],
  );
  return row.hasInvited;
}

export function setSentAt(db, orgId, invitationId, sentAt) {
  return db.queryRow(
    `UPDATE invitations SET sent_at = $3 WHERE org_id = $1 AND id = $2
     RETURNING ${INVITATION_COLUMNS}`,
    [orgId, invitationId, sentAt],
  );
}

/** Points the reports of an invited manager at the account that accepted the invitation. */
export async function linkReportsToManager(db, invitationId, managerId) {
  for (const table of ['people', 'invitations']) {
    await db.execute(
      `UPDATE ${table} SET manager_id = $2, manager_invitation_id = NULL
       WHERE manager_invitation_id = $1`,
      [invitationId, managerId],
    );
  }
}

export function deleteInvitation(db, orgId, invitationId) {
  return db.queryRow(
    `DELETE FROM invitations WHERE org_id = $1 AND id = $2 RETURNING ${INVITATION_COLUMNS}`,
    [orgId, invitationId],
  );
}

export async function deleteInvitationsTo(db, email) {
  await db.execute('DELETE FROM invitations WHERE email = $1', [email]);
}
