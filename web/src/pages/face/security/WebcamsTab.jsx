import {useWebcamQueue} from '@portico/client/security';
import {QueueList} from './QueueList.jsx';

export function WebcamsTab() {
  return <QueueList queue={useWebcamQueue()} />;
}
