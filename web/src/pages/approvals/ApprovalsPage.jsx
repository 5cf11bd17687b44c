import {Stack} from '@mantine/core';
import {useMediaQuery} from '@mantine/hooks';
import {useApprovalInbox} from '@portico/client/approvals';
import {APPROVAL_SUBJECTS} from '@portico/domain/approvals';
import {useTranslation} from 'react-i18next';
import {Navigate, useNavigate, useParams} from 'react-router';
import {Page, UnderlineTabs} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {ApprovalDetail} from './ApprovalDetail.jsx';
import classes from './ApprovalsPage.module.css';
import {InboxList} from './InboxList.jsx';

const SPLIT_VIEW_QUERY = '(min-width: 72em)';

export function ApprovalsPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const params = useParams();
  const isSplitView = useMediaQuery(SPLIT_VIEW_QUERY, undefined, {getInitialValueInEffect: false});
  const inbox = useApprovalInbox(APPROVAL_SUBJECTS.find(name => name === params.subject));
  const {subject} = inbox;
  const [firstItem] = inbox.list.items;
  const nextItem =
    inbox.view === 'pending' && inbox.list.items.find(item => item.params.id !== params.id);
  const nextAction = nextItem && {
    label: t('approvals.detail.next'),
    to: getPath('ApprovalDetail', nextItem.params),
  };
  const detail = params.id && (
    <ApprovalDetail key={params.id} subject={subject} id={params.id} nextAction={nextAction} />
  );

  const isDetailOnly = Boolean(detail) && !isSplitView;
  const heading = isDetailOnly
    ? {title: t(`approvals.requestTitles.${subject}`), backTo: getPath('Approvals', {subject})}
    : {title: t('approvals.title'), subtitle: inbox.summaryText};

  // Both layouts share one element tree, so that a resize keeps an open dialog and its text.
  return (
    <Page {...heading}>
      {isSplitView && !detail && firstItem && (
        <Navigate to={getPath('ApprovalDetail', firstItem.params)} replace />
      )}
      <div className={isDetailOnly ? classes.detailOnly : undefined}>
        <UnderlineTabs
          label={t('approvals.inbox.subject')}
          options={inbox.subjectOptions}
          value={subject}
          onChange={value => navigate(getPath('Approvals', {subject: value}))}
        >
          <div className={detail && isSplitView ? classes.split : undefined}>
            {!isDetailOnly && (
              <InboxList inbox={inbox} selectedId={params.id} className={classes.list} />
            )}
            {detail && <Stack>{detail}</Stack>}
          </div>
        </UnderlineTabs>
      </div>
    </Page>
  );
}
