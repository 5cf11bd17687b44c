/**
 * Returns the organisation's `{id, timeZone}` and blocks lockOrganisation until the commit, so
 * that its members, holidays and working week stay as read. Share locks do not block each other.
 */
export function shareLockOrganisation(db, orgId) {
  return db.queryRow('SELECT id, time_zone FROM organisations WHERE id = $1 FOR SHARE', [orgId]);
}
