/**
 * Returns the `approvalSubject` member of the feature that owns a subject. Each of its functions
 * takes `(context, db, argument)`:
 *
 * - `assertDecidable`, optional, with `{subjectId, decision, isFinalLevel}`: throws to refuse.
 * - `applyDecision`, with `{subjectId, status, level, comment}`: updates the subject's own row.
 * - `listSummaries`, with subjectIds: returns `[{id, ...}]` for the inbox and for notifications.
 * - `getDetail`, with subjectId: returns what an approver needs in order to decide.
 *
 * With `hasOwnDecisionNotification`, `applyDecision` tells the requester the outcome.
 */
export function getSubjectHandler({features}, subject) {
  return features.find(feature => feature.approvalSubject?.name === subject).approvalSubject;
}

export async function getSubjectSummary(context, db, {subject, subjectId}) {
  const [summary] = await getSubjectHandler(context, subject).listSummaries(context, db, [
    subjectId,
  ]);
  return summary;
}
