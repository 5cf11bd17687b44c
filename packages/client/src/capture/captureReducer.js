import {CAPTURE_FRAME_COUNT} from '@portico/domain/face';
import {isConnectionError} from '../api/errors.js';
import {findFramingIssues, getFacePosition, sortFacesBySize} from './findFramingIssues.js';

/** A hint changes only after it has been wrong for this long, so that it cannot flicker. */
export const HINT_DELAY_MS = 400;
export const STEADY_DURATION_MS = 700;
export const FRAME_INTERVAL_MS = 400;
/** Older frames no longer show who is at the camera, so a retry takes new ones. */
export const MAX_RESEND_AGE_MS = 120_000;
// As a fraction of the face's size.
const MAX_STEADY_MOVEMENT = 0.2;

/**
 * `phase` goes from scanning to verifying to succeeded or failed. `captureId` is the
 * Idempotency-Key of the frames. `issues` is null until the camera delivers an observation.
 */
export function createCaptureState(captureId, isPaused = false) {
  return {
    captureId,
    isPaused,
    phase: 'scanning',
    issues: null,
    issuesConfirmedAt: 0,
    steadyPosition: null,
    steadySince: 0,
    isFrameRequested: false,
    frames: [],
    lastFrameAt: 0,
    error: null,
  };
}

function updateIssues(state, issues, time) {
  if (issues.join() === state.issues?.join()) return {...state, issuesConfirmedAt: time};
  if (state.issues && time - state.issuesConfirmedAt < HINT_DELAY_MS) return state;
  // Earlier frames are dropped: whoever fits the oval next may be another person.
  return {...createCaptureState(state.captureId), issues, issuesConfirmedAt: time};
}

function hasMoved(origin, position) {
  const distance = Math.hypot(
    position.x - origin.x,
    position.y - origin.y,
    position.size - origin.size,
  );
  return distance > MAX_STEADY_MOVEMENT * origin.size;
}

function requestFrameIfSteady(state, position, time) {
  if (!state.steadyPosition || hasMoved(state.steadyPosition, position)) {
    return {...state, steadyPosition: position, steadySince: time};
  }
  const isDue =
    time - state.steadySince >= STEADY_DURATION_MS && time - state.lastFrameAt >= FRAME_INTERVAL_MS;
  return isDue ? {...state, isFrameRequested: true} : state;
}

function applyObservation(state, {observation, time}) {
  if (state.phase !== 'scanning' || state.isPaused) return state;
  const issues = findFramingIssues(observation);
  const nextState = updateIssues(state, issues, time);
  if (issues.length > 0 || nextState.issues.length > 0) return nextState;
  const [face] = sortFacesBySize(observation.faces);
  return requestFrameIfSteady(nextState, getFacePosition(face), time);
}

function addFrame(state, {frame, time}) {
  if (!state.isFrameRequested) return state;
  const frames = [...state.frames, frame];
  const phase = frames.length === CAPTURE_FRAME_COUNT ? 'verifying' : 'scanning';
  return {...state, phase, frames, lastFrameAt: time, isFrameRequested: false};
}

function applyFailure(state, {error}) {
  // The server may have handled the request. Sent again with their key, the frames get its reply.
  const isOutcomeUnknown = isConnectionError(error) || error.status >= 500;
  const frames = state.phase === 'verifying' && isOutcomeUnknown ? state.frames : [];
  return {...state, phase: 'failed', error, frames, isFrameRequested: false};
}

function applyRetry(state, {captureId, time}) {
  if (state.phase === 'verifying' || state.phase === 'succeeded') return state;
  const canResend =
    state.frames.length === CAPTURE_FRAME_COUNT && time - state.lastFrameAt <= MAX_RESEND_AGE_MS;
  if (canResend) return {...state, phase: 'verifying', error: null};
  return createCaptureState(captureId, state.isPaused);
}

function applyPause(state, {isPaused}) {
  if (isPaused === state.isPaused) return state;
  if (state.phase !== 'scanning') return {...state, isPaused};
  return createCaptureState(state.captureId, isPaused);
}

/** The capture sequence of enrolment, attendance and the gate. Times are in milliseconds. */
export function captureReducer(state, event) {
  switch (event.type) {
    case 'observed':
      return applyObservation(state, event);
    case 'frameTaken':
      return addFrame(state, event);
    case 'cameraFailed':
      // The reply to frames that were already sent matters more than the camera's state.
      return state.phase === 'scanning' ? applyFailure(state, event) : state;
    case 'submissionFailed':
      return state.phase === 'verifying' ? applyFailure(state, event) : state;
    case 'submissionSucceeded':
      return state.phase === 'verifying' ? {...state, phase: 'succeeded', frames: []} : state;
    case 'retried':
      return applyRetry(state, event);
    case 'pauseChanged':
      return applyPause(state, event);
    default:
      throw new TypeError(`event.type must be a capture event, received ${event.type}`);
  }
}
