import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {readPreferredCameraId} from '../../../services/camera/cameraDevices.js';
import {useCameraStream} from '../../../services/camera/useCameraStream.js';
import {readQrCode} from '../../../services/readQrCode.js';

const SCAN_INTERVAL_MS = 150;

/** Plays the camera in `videoRef` and calls `onFrame(qrPayload | null)` for each analysed frame. */
export function useQrScanner({isActive, onFrame}) {
  const videoRef = useRef(null);
  const camera = useCameraStream({deviceId: readPreferredCameraId(), isActive});
  const [failedStream, setFailedStream] = useState(null);
  const reportFrame = useEffectEvent(onFrame);
  const {stream} = camera;

  useEffect(() => {
    if (!stream) return undefined;
    const video = videoRef.current;
    let isStopped = false;
    let timer;

    async function scanNextFrame() {
      try {
        if (video.readyState >= video.HAVE_CURRENT_DATA) {
          const qrPayload = await readQrCode(video);
          if (isStopped) return;
          reportFrame(qrPayload);
        }
        timer = setTimeout(scanNextFrame, SCAN_INTERVAL_MS);
      } catch {
        setFailedStream(stream);
      }
    }

    video.srcObject = stream;
    scanNextFrame();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [stream]);

  const hasScanFailed = stream !== null && stream === failedStream;
  return {
    videoRef,
    errorCode: hasScanFailed ? 'CAMERA_FAILED' : camera.errorCode,
    restart: camera.restart,
  };
}
