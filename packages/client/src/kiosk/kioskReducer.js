import {isPlausibleTemperature, MAX_QR_PAYLOAD_LENGTH} from '@portico/domain/gate';

const RECAPTURE_ERROR_CODES = ['POOR_QUALITY', 'FACE_TEMPLATE_CHANGED', 'INVALID_IMAGE'];

/** Steps: scan -> checkingCard -> face -> temperature -> checkingEntry -> result, or error. */
export const INITIAL_KIOSK_STATE = {
  step: 'scan',
  qrPayload: null,
  /** `{frames, discardFrames}` */
  capture: null,
  /** `{tempC, temperatureSource}` */
  reading: null,
  implausibleTempC: null,
  hasRecaptured: false,
  outcome: null,
  error: null,
};

/** Makes any QR code's text valid input, so that the server logs a denial instead of a 400. */
function sanitisePayload(text) {
  return text.slice(0, MAX_QR_PAYLOAD_LENGTH).replace(/[^!-~]/g, '?');
}

function receiveReading(tempC) {
  if (!isPlausibleTemperature(tempC)) return {reading: null, implausibleTempC: tempC};
  return {reading: {tempC, temperatureSource: 'bluetooth'}, implausibleTempC: null};
}

// Only one new capture starts by itself: an uncertain one counts towards the face lock.
function receiveError({hasRecaptured}, {error}) {
  if (!RECAPTURE_ERROR_CODES.includes(error.code)) return {step: 'error', error};
  return {step: hasRecaptured ? 'error' : 'face', capture: null, hasRecaptured: true, error};
}

function getRetryStep({capture, hasRecaptured}) {
  if (capture) return 'checkingEntry';
  return hasRecaptured ? 'face' : 'checkingCard';
}

/** Each event, the steps in which it counts, and the fields that it changes. */
const TRANSITIONS = {
  cardScanned: {
    steps: ['scan'],
    apply: (_state, {qrPayload}) => ({step: 'checkingCard', qrPayload: sanitisePayload(qrPayload)}),
  },
  faceCaptured: {
    steps: ['face'],
    apply: (_state, {capture}) => ({step: 'temperature', capture, error: null}),
  },
  // Not in 'scan': a reading from before the scan may be another person's.
  readingReceived: {
    steps: ['checkingCard', 'face', 'temperature'],
    apply: (_state, {tempC}) => receiveReading(tempC),
  },
  readingSettled: {
    steps: ['temperature'],
    apply: ({reading}) => reading && {step: 'checkingEntry'},
  },
  temperatureTyped: {
    steps: ['temperature'],
    apply: (_state, {tempC}) => ({
      step: 'checkingEntry',
      reading: {tempC, temperatureSource: 'manual'},
    }),
  },
  replyReceived: {
    steps: ['checkingCard', 'checkingEntry'],
    apply: (_state, {outcome}) =>
      outcome.result === 'proceed'
        ? {step: 'face'}
        : {...INITIAL_KIOSK_STATE, step: 'result', outcome},
  },
  requestFailed: {
    steps: ['checkingCard', 'checkingEntry'],
    apply: receiveError,
  },
  retryRequested: {
    steps: ['error'],
    apply: state => ({step: getRetryStep(state), error: null}),
  },
};

export function reduceKioskState(state, event) {
  if (event.type === 'reset') return INITIAL_KIOSK_STATE;
  const {steps, apply} = TRANSITIONS[event.type];
  return steps.includes(state.step) ? {...state, ...apply(state, event)} : state;
}
