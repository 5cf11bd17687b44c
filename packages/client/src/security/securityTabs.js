import {useTranslation} from 'react-i18next';
import {securityApi} from './securityApi.js';

const TABS = {
  attempts: {illustration: 'security'},
  locks: {illustration: 'face', countName: 'lockCount'},
  duplicates: {illustration: 'people', countName: 'duplicateCount'},
  webcams: {illustration: 'camera', countName: 'webcamCount'},
  resets: {illustration: 'approvals', countName: 'resetRequestCount'},
  idReviews: {countName: 'idReviewCount'},
  blocks: {},
};

/** The tabs with their counts of open items. An unknown `requestedTab` selects the first. */
export function useSecurityTabs(requestedTab) {
  const {t} = useTranslation();
  const {data: summary} = securityApi.useGetSecuritySummaryQuery();
  const tabNames = Object.keys(TABS);
  return {
    value: tabNames.includes(requestedTab) ? requestedTab : tabNames[0],
    options: tabNames.map(value => ({
      value,
      label: t(`security.tabs.${value}`),
      count: summary?.[TABS[value].countName],
    })),
  };
}

export function describeEmptyTab(t, tab) {
  return {
    illustration: TABS[tab].illustration,
    title: t(`security.empty.${tab}.title`),
    message: t(`security.empty.${tab}.message`),
  };
}
