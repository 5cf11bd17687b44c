import {ProfileCard} from '../../components/index.js';
import {RegularisationComparison} from '../attendance/RegularisationComparison.js';
import {LeaveApprovalDetails} from '../leave/LeaveApprovalDetails.js';
import {VisitRequestDetails} from '../visits/VisitRequestDetails.js';

export function RequestDetails({detail: {subject, requester, request}}) {
  if (subject === 'visit') return <VisitRequestDetails visit={request} />;
  return (
    <>
      <ProfileCard
        name={requester.name}
        subtitle={requester.employeeNumber}
        imageUri={requester.portrait}
      />
      {subject === 'leave' ? (
        <LeaveApprovalDetails request={request} />
      ) : (
        <RegularisationComparison regularisation={request} />
      )}
    </>
  );
}
