import {useEffect, useState} from 'react';
import {getDefaultCameraDevice} from 'react-native-vision-camera';

// A kiosk may have a USB camera instead of a built-in one.
async function findFrontCamera() {
  return (await getDefaultCameraDevice('front')) ?? getDefaultCameraDevice('external');
}

/** Unlike `useCameraDevice`, it distinguishes a missing camera from one that is still loading. */
export function useFrontCamera(onError) {
  const [device, setDevice] = useState(null);

  useEffect(() => {
    findFrontCamera().then(
      camera => (camera ? setDevice(camera) : onError('CAMERA_MISSING')),
      () => onError('CAMERA_FAILED'),
    );
  }, [onError]);

  return device;
}
