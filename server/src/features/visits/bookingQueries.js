import {MAX_HOST_RESULT_COUNT} from '@portico/domain/visits';
import {escapeLikePattern} from '../../platform/database/likePattern.js';

/** Matches the start of a word in the name. Email and employee number must not be searchable. */
export function searchHosts(db, orgId, search) {
  return db.queryRows(
    `SELECT id, name FROM people
     WHERE org_id = $1 AND active AND ' ' || sort_name LIKE fold_text($2)
     ORDER BY sort_name, id
     LIMIT $3`,
    [orgId, `% ${escapeLikePattern(search)}%`, MAX_HOST_RESULT_COUNT],
  );
}

/** FOR SHARE makes a concurrent archiving wait for the booking, and then cancel it. */
export function shareLockActiveSite(db, siteId) {
  return db.queryRow(
    'SELECT id, org_id FROM sites WHERE id = $1 AND archived_at IS NULL FOR SHARE',
    [siteId],
  );
}
