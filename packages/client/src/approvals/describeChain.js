import {joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const SUBJECT_APPEARANCES = {
  leave: {icon: 'beach', tone: 'primary'},
  regularisation: {icon: 'clock-edit-outline', tone: 'accent'},
  visit: {icon: 'badge-account-outline', tone: 'success'},
};
const RULE_ICONS = {
  anyOne: 'account-check-outline',
  fallback: 'shield-account-outline',
  independence: 'scale-balance',
  copied: 'history',
};

function describeLevel({level, kind, name, approvers}) {
  const title = joinDetails(i18n.t('approvals.level', {level}), name);
  if (kind !== 'people') {
    const subtitle = i18n.t(`approvals.chains.kindDescriptions.${kind}`);
    return {key: level, title, subtitle, icon: 'account-tie-outline', tone: 'neutral'};
  }
  const names = approvers.filter(approver => approver.isEligible).map(approver => approver.name);
  if (names.length === 0) {
    const subtitle = i18n.t('approvals.chains.noEligibleApprover');
    return {key: level, title, subtitle, icon: 'alert-outline', tone: 'warning'};
  }
  return {
    key: level,
    title,
    subtitle: names.join(', '),
    icon: 'account-multiple-outline',
    tone: 'neutral',
  };
}

export function describeChain({subject, levels}) {
  return {
    ...SUBJECT_APPEARANCES[subject],
    title: i18n.t(`approvals.subjects.${subject}`),
    editLabel: i18n.t(`approvals.chains.edit.${subject}`),
    steps: levels.map(describeLevel),
  };
}

export function listChainRules() {
  return Object.entries(RULE_ICONS).map(([key, icon]) => ({
    key,
    icon,
    text: i18n.t(`approvals.chains.rules.${key}`),
  }));
}
