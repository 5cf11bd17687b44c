import {useServices} from '@portico/client/services';
import {memo, useCallback, useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import {takeFrameFile} from '../../../services/faceCamera/frameFiles.js';
import {useFrontCamera} from '../../../services/faceCamera/useFrontCamera.js';
import {useObservationOutput} from '../../../services/faceCamera/useObservationOutput.js';

const PHOTO_OPTIONS = {targetResolution: CommonResolutions.HD_4_3, containerFormat: 'jpeg'};
const BACKGROUND_INTERRUPTION = 'video-device-not-available-in-background';

/** The front camera's preview, memoised because its parent renders for every observation. */
export const FaceCamera = memo(function FaceCamera({ref, onObservation, onError}) {
  const {crashReporter} = useServices();
  const device = useFrontCamera(onError);
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  const reportFailure = useCallback(
    message => {
      crashReporter.recordError(new Error(`face camera failed: ${message}`));
      onError('CAMERA_FAILED');
    },
    [crashReporter, onError],
  );
  const observationOutput = useObservationOutput({onObservation, onError: reportFailure});

  useImperativeHandle(ref, () => ({takeFrame: () => takeFrameFile(photoOutput)}), [photoOutput]);

  // Android reports a camera that another app holds as an interruption of the reason 'unknown'.
  function handleInterruption(reason) {
    if (reason !== BACKGROUND_INTERRUPTION) onError('CAMERA_BUSY');
  }

  if (!device) return null;
  return (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput, observationOutput]}
      orientationSource="interface"
      onError={error => reportFailure(error.message)}
      onInterruptionStarted={handleInterruption}
      style={StyleSheet.absoluteFill}
    />
  );
});
