import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {Notice} from './Notice.js';

export function ErrorNotice({message}) {
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
