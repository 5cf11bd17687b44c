import {useEffect, useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useCameraStream} from '../../../services/camera/useCameraStream.js';
import {observeVideo, takeVideoFrame} from '../../../services/camera/videoFrames.js';
import classes from './CaptureStage.module.css';

// Leaves the processor idle between detections.
const OBSERVATION_INTERVAL_MS = 80;

/** The webcam's preview. Unmounting it releases the camera. */
export function FaceCamera({ref, deviceId, onOpen, onObservation, onError}) {
  const {t} = useTranslation();
  const videoRef = useRef(null);
  const {stream, errorCode} = useCameraStream({deviceId});

  useImperativeHandle(ref, () => ({takeFrame: () => takeVideoFrame(videoRef.current)}), []);

  useEffect(() => {
    if (errorCode) onError(errorCode);
  }, [errorCode, onError]);

  useEffect(() => {
    if (!stream) return undefined;
    const video = videoRef.current;
    let isStopped = false;
    let timer;

    async function observeNextFrame() {
      try {
        const observation = await observeVideo(video);
        if (isStopped) return;
        onObservation(observation);
        timer = setTimeout(observeNextFrame, OBSERVATION_INTERVAL_MS);
      } catch {
        if (!isStopped) onError('CAMERA_FAILED');
      }
    }

    video.srcObject = stream;
    onOpen(stream.getVideoTracks()[0].getSettings().deviceId);
    observeNextFrame();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [stream, onOpen, onObservation, onError]);

  return (
    <video
      ref={videoRef}
      className={classes.video}
      aria-label={t('face.capture.preview')}
      autoPlay
      muted
      playsInline
    />
  );
}
