import {formatShortDate, formatTime, joinDetails, parseInstant} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const STEP_APPEARANCES = {
  approved: {icon: 'check', tone: 'success'},
  rejected: {icon: 'close', tone: 'danger'},
  pending: {icon: 'timer-sand', tone: 'warning'},
  unreached: {icon: 'dots-horizontal', tone: 'neutral'},
  withdrawn: {icon: 'minus', tone: 'neutral'},
};

function formatAlternatives([first, ...others]) {
  if (others.length === 0) return first;
  if (others.length === 1) return i18n.t('approvals.progress.twoNames', {first, second: others[0]});
  return i18n.t('approvals.progress.manyNames', {first, otherCount: others.length});
}

function getLevelName({name, kind, assignment}) {
  if (assignment !== 'chain') return i18n.t('approvals.progress.admins');
  return name ?? (kind === 'people' ? null : i18n.t(`approvals.levelKinds.${kind}`));
}

function describeDecision({status, approverName: name, decidedAt}) {
  const isToday = parseInstant(decidedAt).isSame(new Date(), 'day');
  const time = isToday ? formatTime(decidedAt) : formatShortDate(decidedAt);
  return i18n.t(name ? `approvals.progress.${status}By` : `approvals.progress.${status}`, {
    name,
    time,
  });
}

function describeStepState(step, isRequestPending) {
  const names = formatAlternatives(step.assigneeNames);
  if (step.decidedAt) return describeDecision(step);
  if (!isRequestPending) return i18n.t('approvals.progress.notDecided');
  if (step.status === 'unreached') {
    return joinDetails(i18n.t('approvals.progress.upcoming', {level: step.level - 1}), names);
  }
  if (step.isAssignedToViewer) return i18n.t('approvals.progress.waitingForYou');
  return names
    ? i18n.t('approvals.progress.waitingFor', {names})
    : i18n.t('approvals.progress.waiting');
}

export function describeApprovalProgress({status, steps, earlierSteps}) {
  const describeStep = step => ({
    ...STEP_APPEARANCES[step.status],
    key: `${step.approvalRound}.${step.level}`,
    title: joinDetails(i18n.t('approvals.level', {level: step.level}), getLevelName(step)),
    subtitle: describeStepState(step, status === 'pending'),
    comment: step.comment,
  });
  return {steps: steps.map(describeStep), earlierSteps: earlierSteps.map(describeStep)};
}
