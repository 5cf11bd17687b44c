import {useState} from 'react';

/** The subject of a dialog that is mounted only while it is open. */
export function useDialogSubject() {
  const [subject, setSubject] = useState(null);
  return {subject, open: setSubject, close: () => setSubject(null)};
}
