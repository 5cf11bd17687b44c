import {approvalsApi, getOutcomeNotice} from '@portico/client/approvals';
import {ActionButton, Notice, QueryView} from '../../components/index.js';
import {ApprovalProgress} from './ApprovalProgress.jsx';
import classes from './ApprovalsPage.module.css';
import {DecisionBar} from './DecisionBar.jsx';
import {RequestDetails} from './RequestDetails.jsx';

export function ApprovalDetail({subject, id, nextAction}) {
  const query = approvalsApi.useGetApprovalQuery({subject, id});
  return (
    <QueryView query={query}>
      {detail => (
        <>
          {!detail.canDecide && <Notice {...getOutcomeNotice(detail.progress)} />}
          <RequestDetails detail={detail} />
          <ApprovalProgress progress={detail.progress} />
          {detail.canDecide && <DecisionBar detail={detail} />}
          {!detail.canDecide && nextAction && (
            <div className={classes.decisionBar}>
              <ActionButton {...nextAction} />
            </div>
          )}
        </>
      )}
    </QueryView>
  );
}
