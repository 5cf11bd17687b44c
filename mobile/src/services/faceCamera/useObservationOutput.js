import {useCallback} from 'react';
import {CommonResolutions, useFrameOutput} from 'react-native-vision-camera';
import {createFaceDetector} from 'react-native-vision-camera-face-detector';
import {scheduleOnRN} from 'react-native-worklets';
import {observeFrame} from './observeFrame.js';

// Without autoMode, bounds are in the rotated image on Android and in the raw buffer on iOS.
const DETECTOR_OPTIONS = {autoMode: true, performanceMode: 'fast', minFaceSize: 0.1};

// One detector serves every capture, so a kiosk does not accumulate native detectors.
let sharedDetector = null;

function getFaceDetector() {
  sharedDetector ??= createFaceDetector(DETECTOR_OPTIONS);
  return sharedDetector;
}

// Frames that arrive during a detection are dropped by design; the default handler logs each one.
function ignoreDroppedFrame() {}

/**
 * A camera output that reports the faces and the light in each frame. One output measures both,
 * because CameraX guarantees only one analysis stream beside the preview and the photo output.
 */
export function useObservationOutput({onObservation, onError}) {
  const faceDetector = getFaceDetector();

  const onFrame = useCallback(
    frame => {
      'worklet';
      try {
        scheduleOnRN(onObservation, observeFrame(frame, faceDetector));
      } catch (error) {
        scheduleOnRN(onError, error.message);
      } finally {
        frame.dispose();
      }
    },
    [faceDetector, onObservation, onError],
  );

  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
