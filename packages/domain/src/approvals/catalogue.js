export const APPROVAL_SUBJECTS = ['leave', 'regularisation', 'visit'];
export const DECISIONS = ['approved', 'rejected'];

/** The level kind that resolves to one person per request. It is also the default chain. */
export const RELATIVE_LEVEL_KINDS = {leave: 'manager', regularisation: 'manager', visit: 'host'};
export const SUBJECT_TOPICS = {leave: 'Leave', regularisation: 'Regularisations', visit: 'Visits'};

export const MAX_APPROVAL_LEVELS = 3;
export const MAX_APPROVERS_PER_LEVEL = 20;
export const MAX_LEVEL_NAME_LENGTH = 40;
export const MAX_DECISION_COMMENT_LENGTH = 500;
export const APPROVAL_REMINDER_HOURS = 72;

export function getDefaultChainLevels(subject) {
  return [{kind: RELATIVE_LEVEL_KINDS[subject], name: null, approverIds: []}];
}
