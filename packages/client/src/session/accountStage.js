import {selectMeQuery} from './sessionApi.js';

/** Which set of screens the account sees. Both clients choose their navigation from it. */
export function getAccountStage({session, person, hasLoadFailed}) {
  if (!session.isRestored) return 'loading';
  if (!session.credentials) return 'signedOut';
  if (session.credentials.kind === 'kiosk') return 'kiosk';
  if (!person) return hasLoadFailed ? 'unreachable' : 'loading';
  if (person.kind === 'employee' && person.active) return 'employee';
  if (person.invitations.length > 0 && !session.areInvitationsPostponed) return 'invitation';
  if (!person.active) return 'deactivated';
  return person.kind === 'visitor' ? 'visitor' : 'choosePath';
}

export function selectAccountStage(state) {
  const {data: person, isError: hasLoadFailed} = selectMeQuery(state);
  return getAccountStage({session: state.session, person, hasLoadFailed});
}

/** The screen that continues onboarding after a change of stage, or null. */
export function getEntryScreen(previousStage, stage) {
  if (previousStage === 'choosePath' && stage === 'employee') return 'Setup';
  if (previousStage === 'choosePath' && stage === 'visitor') return 'FaceEnrolment';
  if (previousStage === 'invitation' && stage === 'employee') return 'FaceEnrolment';
  return null;
}
