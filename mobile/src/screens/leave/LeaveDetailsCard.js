import {listLeaveDetailRows} from '@portico/client/leave';
import {Card, DetailRow} from '../../components/index.js';

export function LeaveDetailsCard({request}) {
  return (
    <Card>
      {listLeaveDetailRows(request).map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
    </Card>
  );
}
