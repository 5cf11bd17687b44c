import {useCallback, useEffect, useReducer, useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {ClientError} from '../api/index.js';
import {useServices} from '../services/index.js';
import {captureReducer, createCaptureState} from './captureReducer.js';

const FACE_TIMEOUT_MS = 30_000;
// Covers the browser's permission prompt and the detector's download.
const CAMERA_START_TIMEOUT_MS = 60_000;
// A phone's detector reports up to 30 times a second, and each observation causes a render.
const MIN_OBSERVATION_INTERVAL_MS = 80;

/** Deletes each frame when it leaves `frames`, and the rest on unmount. Returns the tracked set. */
function useFrameCleanup(frames, deleteFrame) {
  const trackedFrames = useRef(new Set()).current;

  useEffect(() => {
    for (const frame of trackedFrames) {
      if (frames.includes(frame)) continue;
      trackedFrames.delete(frame);
      deleteFrame?.(frame);
    }
  }, [frames, trackedFrames, deleteFrame]);

  useEffect(
    () => () => trackedFrames.forEach(frame => deleteFrame?.(frame)),
    [trackedFrames, deleteFrame],
  );

  return trackedFrames;
}

/** Connects `captureReducer` to the clock and to a camera whose ref has `takeFrame()`. */
export function useCaptureMachine({isPaused, deleteFrame}) {
  const [state, dispatch] = useReducer(captureReducer, null, () =>
    createCaptureState(createUuid()),
  );
  const {crashReporter} = useServices();
  const cameraRef = useRef(null);
  const lastObservationTime = useRef(0);
  const trackedFrames = useFrameCleanup(state.frames, deleteFrame);
  const isScanning = state.phase === 'scanning' && !state.isPaused;
  const hasCameraStarted = state.issues !== null;

  const reportObservation = useCallback(observation => {
    const time = Date.now();
    if (Math.abs(time - lastObservationTime.current) < MIN_OBSERVATION_INTERVAL_MS) return;
    lastObservationTime.current = time;
    dispatch({type: 'observed', observation, time});
  }, []);
  const reportCameraError = useCallback(code => {
    dispatch({type: 'cameraFailed', error: new ClientError(code)});
  }, []);
  const retry = useCallback(() => {
    dispatch({type: 'retried', captureId: createUuid(), time: Date.now()});
  }, []);

  useEffect(() => dispatch({type: 'pauseChanged', isPaused}), [isPaused]);

  useEffect(() => {
    if (!isScanning) return undefined;
    const timer = hasCameraStarted
      ? setTimeout(reportCameraError, FACE_TIMEOUT_MS, 'FACE_TIMEOUT')
      : setTimeout(reportCameraError, CAMERA_START_TIMEOUT_MS, 'CAMERA_FAILED');
    return () => clearTimeout(timer);
  }, [isScanning, hasCameraStarted, reportCameraError]);

  // It depends on frames too: one render can both end a request and start the next.
  useEffect(() => {
    if (!state.isFrameRequested || isPaused) return undefined;
    let isCancelled = false;
    function acceptFrame(frame) {
      if (isCancelled) return deleteFrame?.(frame);
      trackedFrames.add(frame);
      return dispatch({type: 'frameTaken', frame, time: Date.now()});
    }
    function reportFailure(error) {
      // Releasing the camera rejects a photo that is in progress.
      if (isCancelled) return;
      crashReporter.recordError(error);
      reportCameraError('CAMERA_FAILED');
    }
    cameraRef.current.takeFrame().then(acceptFrame, reportFailure);
    return () => {
      isCancelled = true;
    };
  }, [
    state.isFrameRequested,
    state.frames,
    isPaused,
    trackedFrames,
    deleteFrame,
    crashReporter,
    reportCameraError,
  ]);

  /** Makes the caller responsible for the frames. Returns the function that deletes them. */
  function releaseFrames() {
    state.frames.forEach(frame => trackedFrames.delete(frame));
    return () => state.frames.forEach(frame => deleteFrame?.(frame));
  }

  return {state, dispatch, cameraRef, reportObservation, reportCameraError, retry, releaseFrames};
}
