/** Whether a chain may name the person. A manager or host approves without the approver role. */
export function isApprover({active, roles}) {
  return active && (roles.includes('approver') || roles.includes('admin'));
}

/** The ids that a chain level stands for on one request. */
export function listCandidateIds({kind, approverIds}, {managerId, hostId}) {
  const idsByKind = {people: approverIds, manager: [managerId], host: [hostId]};
  return idsByKind[kind].filter(Boolean);
}

/**
 * Returns who may decide a level, as `{assignment, assigneeIds}`. `assignment` is:
 * - `chain`: the level's candidates, without the requester and the approvers of earlier levels;
 * - `admins`: no candidate remains, so the admins under the same restriction;
 * - `exception`: no admin remains either. An admin then decides a second level, or, as the only
 *   admin, their own request, because nobody could otherwise.
 */
export function resolveAssignees({kind, candidates, adminIds, requesterId, earlierApproverIds}) {
  const isIndependent = id => id !== requesterId && !earlierApproverIds.includes(id);

  const candidateIds = candidates
    .filter(candidate => (kind === 'people' ? isApprover(candidate) : candidate.active))
    .map(candidate => candidate.id)
    .filter(isIndependent);
  if (candidateIds.length > 0) return {assignment: 'chain', assigneeIds: candidateIds};

  const independentAdminIds = adminIds.filter(isIndependent);
  if (independentAdminIds.length > 0) {
    return {assignment: 'admins', assigneeIds: independentAdminIds};
  }

  const otherAdminIds = adminIds.filter(id => id !== requesterId);
  return {
    assignment: 'exception',
    assigneeIds: otherAdminIds.length > 0 ? otherAdminIds : adminIds,
  };
}
