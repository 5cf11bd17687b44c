import {Group, Text} from '@mantine/core';
import {joinDetails} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {Avatar, Card} from '../../components/index.js';
import {RegularisationComparison} from '../attendance/RegularisationComparison.jsx';
import {LeaveApprovalDetails} from '../leave/LeaveApprovalDetails.jsx';
import {VisitRequestDetails} from '../visits/VisitRequestDetails.jsx';

export function RequestDetails({detail: {subject, requester, request}}) {
  const {t} = useTranslation();
  if (subject === 'visit') return <VisitRequestDetails visit={request} />;
  return (
    <>
      <Card>
        <Group gap="lg" wrap="nowrap">
          <Avatar name={requester.name} imageUri={requester.portrait} size={64} />
          <div>
            <Text component="h2" variant="title">
              {requester.name}
            </Text>
            <Text c="dimmed">
              {joinDetails(t(`approvals.requestTitles.${subject}`), requester.employeeNumber)}
            </Text>
          </div>
        </Group>
      </Card>
      {subject === 'leave' ? (
        <LeaveApprovalDetails request={request} />
      ) : (
        <RegularisationComparison regularisation={request} />
      )}
    </>
  );
}
