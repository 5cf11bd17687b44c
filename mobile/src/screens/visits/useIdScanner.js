import {useAction} from '@portico/client/forms';
import {useServices} from '@portico/client/services';
import {ID_SCAN_SIDE_PIXELS} from '@portico/domain/govIds';
import {useEffect, useState} from 'react';
import {deleteScanFile, scanDocument} from '../../services/documentScanner.js';
import {requestPermission} from '../../services/permissions.js';
import {pickPhoto} from '../../services/pickPhoto.js';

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
  // pickPhoto returns a compressed copy, so deleting the file leaves the photo library unchanged.
  const picking = useAction(async () => {
    const file = await pickPhoto('library', {maxSidePixels: ID_SCAN_SIDE_PIXELS});
    if (!file) return;
    setIsCameraDenied(false);
    field.onChange({file, previewUri: file.uri});
  });
  return {startScan: scanning.run, choosePhoto: picking.run, isCameraDenied};
}
