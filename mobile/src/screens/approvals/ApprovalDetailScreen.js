import {approvalsApi, getOutcomeNotice} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {DetailSkeleton, Notice, QueryView, Screen, StackHeader} from '../../components/index.js';
import {ApprovalProgress} from './ApprovalProgress.js';
import {DecisionButtons} from './DecisionButtons.js';
import {NextRequestButton} from './NextRequestButton.js';
import {RequestDetails} from './RequestDetails.js';

export function ApprovalDetailScreen({route}) {
  const {t} = useTranslation();
  const {subject, id} = route.params;
  const query = approvalsApi.useGetApprovalQuery({subject, id});
  const detail = query.currentData;
  const footer = detail?.canDecide ? (
    <DecisionButtons detail={detail} />
  ) : (
    <NextRequestButton subject={subject} currentId={id} />
  );

  return (
    <Screen
      header={<StackHeader title={t([`approvals.requestTitles.${subject}`, 'approvals.title'])} />}
      footer={detail && footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            {!detail.canDecide && <Notice {...getOutcomeNotice(detail.progress)} />}
            <RequestDetails detail={detail} />
            <ApprovalProgress progress={detail.progress} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
