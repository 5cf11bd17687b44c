import {
  describeLeaveRequest,
  leaveApi,
  listLeaveDetailRows,
  useLeaveCancellation,
} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  ConfirmationSheet,
  DetailsCard,
  DetailSkeleton,
  IconDisc,
  QueryView,
  Row,
  Screen,
  StackHeader,
  StatusChip,
  Text,
} from '../../components/index.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.js';

function renderRequest(request) {
  const {icon, tone, title, chip} = describeLeaveRequest(request);
  return (
    <>
      <Card>
        <Column gap="sm" align="center">
          <IconDisc icon={icon} tone={tone} size={64} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Row>
            <StatusChip {...chip} />
          </Row>
        </Column>
      </Card>
      <DetailsCard details={listLeaveDetailRows(request)} />
      <ApprovalProgress progress={request.progress} />
    </>
  );
}

export function LeaveRequestScreen({route}) {
  const {t} = useTranslation();
  const query = leaveApi.useGetLeaveRequestQuery(route.params.id);
  const cancellation = useLeaveCancellation();
  const request = query.currentData;
  const footer = request?.canCancel && (
    <Button
      label={t('leave.detail.cancel')}
      variant="outlined"
      tone="danger"
      onPress={() => cancellation.open(request)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('approvals.requestTitles.leave')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {renderRequest}
      </QueryView>
      <ConfirmationSheet confirmation={cancellation} />
    </Screen>
  );
}
