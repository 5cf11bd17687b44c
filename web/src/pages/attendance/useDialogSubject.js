import {useRef, useState} from 'react';

/** The subject of a dialog that is mounted only while it is open. Closing returns the focus. */
export function useDialogSubject() {
  const [subject, setSubject] = useState(null);
  const openerRef = useRef(null);

  function open(nextSubject) {
    openerRef.current = document.activeElement;
    setSubject(nextSubject);
  }

  function close() {
    setSubject(null);
    openerRef.current?.focus();
  }

  return {subject, open, close};
}
