import {useLockQueue} from '@portico/client/security';
import {QueueList} from './QueueList.jsx';

export function LocksTab() {
  return <QueueList queue={useLockQueue()} />;
}
