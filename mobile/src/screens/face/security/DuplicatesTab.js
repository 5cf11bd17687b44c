import {useDuplicateQueue} from '@portico/client/security';
import {QueueList} from './QueueList.js';

export function DuplicatesTab() {
  return <QueueList queue={useDuplicateQueue()} />;
}
