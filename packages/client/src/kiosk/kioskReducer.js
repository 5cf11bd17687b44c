import {isPlausibleTemperature} from '@portico/domain/gate';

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
  outcome: null,
  error: null,
};

function receiveReading(tempC) {
  if (!isPlausibleTemperature(tempC)) return {reading: null, implausibleTempC: tempC};
  return {reading: {tempC, temperatureSource: 'bluetooth'}, implausibleTempC: null};
}

/** Each event, the steps in which it counts, and the fields that it changes. */
const TRANSITIONS = {
  cardScanned: {
    steps: ['scan'],
    apply: (_state, {qrPayload}) => ({step: 'checkingCard', qrPayload}),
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
    apply: (_state, {error}) =>
      RECAPTURE_ERROR_CODES.includes(error.code)
        ? {step: 'face', capture: null, error}
        : {step: 'error', error},
  },
  retryRequested: {
    steps: ['error'],
    apply: ({capture}) => ({step: capture ? 'checkingEntry' : 'checkingCard', error: null}),
  },
};

export function reduceKioskState(state, event) {
  if (event.type === 'reset') return INITIAL_KIOSK_STATE;
  const {steps, apply} = TRANSITIONS[event.type];
  return steps.includes(state.step) ? {...state, ...apply(state, event)} : state;
}
