import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {Notice} from './Notice.js';

export function ErrorNotice({message, action}) {
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} action={action} /> : null;
}
