import {useLockQueue} from '@portico/client/security';
import {QueueList} from './QueueList.js';

export function LocksTab() {
  return <QueueList queue={useLockQueue()} />;
}
