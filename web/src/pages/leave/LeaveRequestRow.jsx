import {describeLeaveRequest} from '@portico/client/leave';
import {ListRow} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function LeaveRequestRow({request}) {
  return (
    <ListRow
      {...describeLeaveRequest(request)}
      to={getPath('LeaveRequestDetail', {id: request.id})}
    />
  );
}
