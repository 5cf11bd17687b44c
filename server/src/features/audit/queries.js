import {buildContainsPattern} from '../../platform/database/likePattern.js';
import {buildPage, decodeCursor} from '../../platform/database/pagination.js';
import {findPersonIdsByName} from '../people/queries.js';

export async function insertAuditEvent(db, event) {
  await db.execute(
    `INSERT INTO audit_events (org_id, action, descriptions, actor_kind, actor_id,
                               subject_person_id, subject_email, comment, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      event.orgId,
      event.action,
      event.descriptions,
      event.actorKind,
      event.actorId,
      event.subjectPersonId,
      event.subjectEmail,
      event.comment,
      event.at,
    ],
  );
}

export async function selectAuditPage(db, orgId, {language, search, start, end, cursor, limit}) {
  const pattern = buildContainsPattern(search);
  const personIds = await findPersonIdsByName(db, pattern);
  const rows = await db.queryRows(
    `SELECT event.id, event.sequence_number, event.action, event.descriptions ->> $2 AS description,
            event.actor_kind, actor.name AS actor_name,
            coalesce(subject.name, event.subject_email) AS subject_name, event.comment, event.at
     FROM audit_events event
     LEFT JOIN people actor ON actor.id = event.actor_id
     LEFT JOIN people subject ON subject.id = event.subject_person_id
     WHERE event.org_id = $1
       AND ($3::text IS NULL OR event.search_text LIKE fold_text($3)
            OR event.actor_id = ANY ($4) OR event.subject_person_id = ANY ($4))
       AND ($5::timestamptz IS NULL OR event.at >= $5)
       AND ($6::timestamptz IS NULL OR event.at < $6)
       AND ($7::timestamptz IS NULL OR (event.at, event.sequence_number) < ($7, $8))
     ORDER BY event.at DESC, event.sequence_number DESC
     LIMIT $9`,
    [orgId, language, pattern, personIds, start, end, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, row => [row.at, row.sequenceNumber]);
}

/** The only update that an audit row ever gets. */
export async function anonymiseAuditEvents(db, {id, email}) {
  await db.execute(
    `UPDATE audit_events SET comment = NULL, subject_email = nullif(subject_email, $2)
     WHERE actor_id = $1 OR subject_person_id = $1 OR subject_email = $2`,
    [id, email],
  );
}
