import {describeLeaveRequest} from '@portico/client/leave';
import {ListRow} from '../../components/index.js';

export function LeaveRequestRow({request, onPress}) {
  return <ListRow {...describeLeaveRequest(request)} onPress={onPress} />;
}
