import {formatDate} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const VERIFIED = {result: 'success', tone: 'success', icon: 'shield-check', needsScan: false};
const IN_REVIEW = {result: 'pending', tone: 'warning', icon: 'timer-sand', needsScan: false};
const OUTDATED = {result: 'pending', tone: 'warning', icon: 'line-scan', needsScan: true};
const REFUSED = {result: 'failure', tone: 'danger', icon: 'shield-alert', needsScan: true};
const STATE_APPEARANCES = {
  missing: OUTDATED,
  verified: VERIFIED,
  reviewed: VERIFIED,
  manual_review: IN_REVIEW,
  pending: OUTDATED,
  rescan_needed: OUTDATED,
  failed: REFUSED,
  rejected: REFUSED,
  expired: REFUSED,
};
const STATES_WITH_REASON = ['manual_review', 'pending', 'failed'];

function getReviewState({decision}, hasScan) {
  if (decision) return decision === 'verified' ? 'reviewed' : 'rejected';
  return hasScan ? 'manual_review' : 'rescan_needed';
}

/** A key of STATE_APPEARANCES. Of several organisations' reviews, one that needs action comes first. */
function getGovIdState(govId) {
  if (!govId) return 'missing';
  if (govId.status === 'pending') return 'pending';
  const reviewStates = govId.reviews.map(review => getReviewState(review, govId.hasScan));
  const reviewState = ['rejected', 'rescan_needed', 'manual_review', 'reviewed'].find(state =>
    reviewStates.includes(state),
  );
  return reviewState ?? govId.checkStatus;
}

function getStateChip(state) {
  const {tone, icon} = STATE_APPEARANCES[state];
  return {label: i18n.t(`govId.states.${state}.label`), tone, icon};
}

export function listDocumentDetails({idType, numberMasked, extracted: {expiryDate}}) {
  return [
    {
      icon: 'card-account-details-outline',
      label: i18n.t(`govId.types.${idType}`),
      value: numberMasked,
    },
    expiryDate && {
      icon: 'calendar-end-outline',
      label: i18n.t('govId.expiryDate'),
      value: formatDate(expiryDate),
    },
  ].filter(Boolean);
}

/** The view model of a visitor's own ID, which is null until they add one. */
export function describeGovId(govId) {
  const state = getGovIdState(govId);
  const reasonText = STATES_WITH_REASON.includes(state) && i18n.t(`govId.reasons.${govId.reason}`);
  return {
    ...STATE_APPEARANCES[state],
    scanLabel: i18n.t(STATE_APPEARANCES[state] === VERIFIED ? 'govId.replace' : 'govId.scanAgain'),
    chip: getStateChip(state),
    title: i18n.t(`govId.states.${state}.title`),
    message: [reasonText, i18n.t(`govId.states.${state}.advice`)].filter(Boolean).join(' '),
    details: govId ? listDocumentDetails(govId) : [],
    reviews: (govId?.reviews ?? []).map(review => ({
      orgId: review.orgId,
      title: review.organisationName,
      subtitle: review.decision === 'failed' ? review.comment : null,
      chip: getStateChip(getReviewState(review, govId.hasScan)),
    })),
  };
}
