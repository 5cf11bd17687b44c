import {useServices} from '@portico/client/services';
import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {useIsAppActive} from '../../../hooks/useIsAppActive.js';
import {useFrontCamera} from '../../../services/faceCamera/useFrontCamera.js';

// A new array would make a new camera output on every render.
const BARCODE_FORMATS = ['qr-code'];

/** Calls `onFrame(qrPayload | null)` for every frame that it analyses. */
export function QrCamera({onFrame, onError}) {
  const {crashReporter} = useServices();
  const isAppActive = useIsAppActive();
  const device = useFrontCamera(onError);

  function reportFailure(error) {
    crashReporter.recordError(error);
    onError('CAMERA_FAILED');
  }

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onFrame(barcodes[0]?.rawValue ?? null),
    onError: reportFailure,
  });

  if (!device) return null;
  return (
    <Camera
      isActive={isAppActive}
      device={device}
      outputs={[scannerOutput]}
      orientationSource="interface"
      // Android's default SurfaceView does not support the rounded clip of the viewfinder.
      implementationMode="compatible"
      onError={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
