import {Button} from '@mantine/core';
import {
  describeLeaveRequest,
  leaveApi,
  listLeaveDetailRows,
  useLeaveCancellation,
} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {
  ConfirmDialog,
  DetailsCard,
  Page,
  QueryView,
  SplitLayout,
  StatusChip,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.jsx';

function renderRequest(request) {
  const {subtitle, chip} = describeLeaveRequest(request);
  return (
    <SplitLayout aside={<ApprovalProgress progress={request.progress} />}>
      <DetailsCard
        details={listLeaveDetailRows(request)}
        title={subtitle}
        action={<StatusChip {...chip} />}
      />
    </SplitLayout>
  );
}

export function LeaveRequestPage() {
  const {t} = useTranslation();
  const query = leaveApi.useGetLeaveRequestQuery(useParams().id);
  const cancellation = useLeaveCancellation();
  const request = query.currentData;
  const cancelButton = request?.canCancel && (
    <Button variant="default" c="danger" onClick={() => cancellation.open(request)}>
      {t('leave.detail.cancel')}
    </Button>
  );

  return (
    <Page
      title={t('approvals.requestTitles.leave')}
      backTo={getPath('Leave')}
      actions={cancelButton}
    >
      <QueryView query={query}>{renderRequest}</QueryView>
      <ConfirmDialog confirmation={cancellation} />
    </Page>
  );
}
