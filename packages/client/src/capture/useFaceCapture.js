import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {api} from '../api/index.js';
import {useErrorText} from '../i18n/index.js';
import {useIsOnline} from '../network/index.js';
import {describeFailure} from './describeFailure.js';
import {describeGuidance} from './describeGuidance.js';
import {useCaptureMachine} from './useCaptureMachine.js';

function useSubmission(
  {state, dispatch, releaseFrames},
  {onCapture, onSubmit, onSuccess, onError},
) {
  const dispatchToStore = useDispatch();

  const handleSuccess = useEffectEvent(result => {
    dispatch({type: 'submissionSucceeded'});
    onSuccess?.(result);
  });

  const handleFailure = useEffectEvent(error => {
    // A refusal can consume an attempt or lock the face.
    dispatchToStore(api.util.invalidateTags(['Me']));
    dispatch({type: 'submissionFailed', error});
    onError?.(error);
  });

  const submitFrames = useEffectEvent(async () => {
    if (onCapture) return onCapture(state.frames, releaseFrames());
    return onSubmit({frames: state.frames, idempotencyKey: state.captureId});
  });

  useEffect(() => {
    if (state.phase !== 'verifying') return undefined;
    let isCancelled = false;
    submitFrames().then(
      result => {
        if (!isCancelled) handleSuccess(result);
      },
      error => {
        if (!isCancelled) handleFailure(error);
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [state.phase]);
}

/**
 * Runs one contactless capture and returns its view model.
 *
 * The frames go either to `onSubmit({frames, idempotencyKey})`, whose promise leads to
 * `onSuccess(result)` or `onError(error)`, or to `onCapture(frames, discardFrames)`, which then
 * owns them. `deleteFrame` frees a frame that is a file. The camera view takes `cameraRef`,
 * `reportObservation` and `reportCameraError`, and must be mounted only while `isCameraActive`.
 */
export function useFaceCapture({
  isVisible,
  hasPermission = true,
  deleteFrame,
  isEnrolment,
  offlineMessage,
  onTimeout,
  ...handlers
}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const isPaused = !isVisible || !hasPermission || !isOnline;
  const machine = useCaptureMachine({isPaused, deleteFrame});
  const {state, cameraRef, reportObservation, reportCameraError, retry} = machine;
  useSubmission(machine, handlers);

  const hasTimedOut = state.error?.code === 'FACE_TIMEOUT';
  const handleTimeout = useEffectEvent(() => onTimeout?.());
  useEffect(() => {
    if (hasTimedOut) handleTimeout();
  }, [hasTimedOut]);

  function getFailure() {
    const describe = error =>
      describeFailure({t, getErrorText}, error, {isEnrolment, offlineMessage});
    if (state.phase === 'failed') return describe(state.error);
    if (isOnline || state.phase !== 'scanning') return null;
    // Scanning resumes by itself when the connection returns.
    return {...describe({code: 'NO_CONNECTION'}), canRetry: false};
  }

  return {
    isCameraActive: !isPaused && state.phase !== 'failed',
    guidance: describeGuidance(t, state, isVisible),
    failure: getFailure(),
    cameraRef,
    reportObservation,
    reportCameraError,
    retry,
  };
}
