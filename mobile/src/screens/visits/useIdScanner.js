import {useAction} from '@portico/client/forms';
import {useServices} from '@portico/client/services';
import {useEffect, useState} from 'react';
import {deleteScanFile, scanDocument} from '../../services/documentScanner.js';
import {requestPermission} from '../../services/permissions.js';

/** Scans into a form field, and deletes the scan's file once the field no longer holds it. */
export function useIdScanner(field) {
  const {crashReporter} = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const uri = field.value?.file.uri;

  useEffect(() => {
    if (!uri) return undefined;
    return () => {
      deleteScanFile(uri).catch(error => crashReporter.recordError(error));
    };
  }, [uri, crashReporter]);

  const scanning = useAction(async () => {
    const isGranted = await requestPermission('camera');
    setIsCameraDenied(!isGranted);
    const scan = isGranted && (await scanDocument());
    if (scan) field.onChange(scan);
  });
  return {startScan: scanning.run, isCameraDenied};
}
