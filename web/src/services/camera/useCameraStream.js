import {useEffect, useReducer, useState} from 'react';
import {openCamera} from './cameraDevices.js';

const CLOSED_STATE = {stream: null, errorCode: null};

function stopStream(stream) {
  stream?.getTracks().forEach(track => track.stop());
}

/**
 * Holds a camera open while `isActive` and returns `{stream, errorCode, restart}`. `videoSize`, the
 * width and height constraints, must be a constant: a new object reopens the camera.
 */
export function useCameraStream({facingMode = 'user', deviceId, videoSize, isActive = true}) {
  const [state, setState] = useState(CLOSED_STATE);
  const [restartCount, restart] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isActive) return undefined;
    let isCancelled = false;
    let openStream = null;

    function reportError(errorCode) {
      if (!isCancelled) setState({stream: null, errorCode});
    }

    function acceptStream(stream) {
      if (isCancelled) return stopStream(stream);
      openStream = stream;
      // A track ends by itself when its camera is unplugged or its permission is revoked.
      stream.getVideoTracks()[0].addEventListener('ended', () => reportError('CAMERA_FAILED'));
      return setState({stream, errorCode: null});
    }

    openCamera({facingMode, deviceId, videoSize}).then(acceptStream, error =>
      reportError(error.code),
    );
    return () => {
      isCancelled = true;
      stopStream(openStream);
      setState(CLOSED_STATE);
    };
  }, [facingMode, deviceId, videoSize, isActive, restartCount]);

  return {...state, restart};
}
