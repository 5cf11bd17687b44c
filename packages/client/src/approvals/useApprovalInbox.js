import {APPROVAL_SUBJECTS} from '@portico/domain/approvals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {approvalsApi} from './approvalsApi.js';
import {describeInboxItem} from './describeInboxItem.js';

/** Without `chosenSubject`, shows the first group in which a request is waiting. */
export function useApprovalInbox(chosenSubject) {
  const {t} = useTranslation();
  const [view, setView] = useState('pending');
  const countsQuery = approvalsApi.useGetApprovalCountsQuery();
  const counts = countsQuery.data ?? {};
  const subject = chosenSubject ?? APPROVAL_SUBJECTS.find(name => counts[name] > 0) ?? 'leave';
  const list = usePagedList(
    approvalsApi.endpoints.listApprovals,
    {subject, view},
    {mapItem: describeInboxItem},
  );

  const describeTotal = count =>
    count > 0 ? t('approvals.waiting', {count}) : t('approvals.nothingWaiting');
  const emptyStates = {
    pending: {
      illustration: 'approvals',
      title: t('approvals.inbox.emptyTitle'),
      message: t(`approvals.inbox.emptyMessages.${subject}`),
    },
    decided: {
      illustration: 'documents',
      title: t('approvals.inbox.noDecisionsTitle'),
      message: t('approvals.inbox.noDecisionsMessage'),
    },
  };

  return {
    subject,
    subjectOptions: APPROVAL_SUBJECTS.map(value => ({
      value,
      label: t(`approvals.subjects.${value}`),
      count: counts[value],
    })),
    view,
    viewOptions: ['pending', 'decided'].map(value => ({
      value,
      label: t(`approvals.inbox.views.${value}`),
    })),
    setView,
    summaryText: countsQuery.data && describeTotal(counts.total),
    list: {...list, refetch: () => Promise.all([list.refetch(), countsQuery.refetch()])},
    emptyState: emptyStates[view],
  };
}
