import {useWebcamQueue} from '@portico/client/security';
import {QueueList} from './QueueList.js';

export function WebcamsTab() {
  return <QueueList queue={useWebcamQueue()} />;
}
