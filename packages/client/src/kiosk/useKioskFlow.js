import {useEffect, useEffectEvent, useReducer, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useTimeout} from '../timers/index.js';
import {createScanDebouncer} from './createScanDebouncer.js';
import {kioskApi} from './kioskApi.js';
import {INITIAL_KIOSK_STATE, reduceKioskState} from './kioskReducer.js';

// A thermometer that reconnects sends its stored readings, oldest first, so the last one counts.
const READING_SETTLE_MS = 1000;
// Keeps the visitor's card, frames and name out of the store.
const UNTRACKED = {track: false};

function createRequest({step, qrPayload, capture, reading}) {
  const {scanCard, checkEntry} = kioskApi.endpoints;
  if (step === 'checkingCard') return scanCard.initiate({qrPayload}, UNTRACKED);
  if (step !== 'checkingEntry') return null;
  return checkEntry.initiate({qrPayload, frames: capture.frames, ...reading}, UNTRACKED);
}

/** Runs the kiosk state machine for one visitor after another. */
export function useKioskFlow() {
  const dispatch = useDispatch();
  const [state, sendEvent] = useReducer(reduceKioskState, INITIAL_KIOSK_STATE);
  const [classifyFrame] = useState(createScanDebouncer);
  const [isCardRepeated, setIsCardRepeated] = useState(false);
  const {step, capture, reading} = state;
  const createStepRequest = useEffectEvent(() => createRequest(state));

  useEffect(() => {
    const request = createStepRequest();
    if (!request) return undefined;
    // A reply that arrives after a reset belongs to the previous visitor.
    let isCurrent = true;
    dispatch(request).then(({data: outcome, error}) => {
      if (isCurrent) sendEvent({type: error ? 'requestFailed' : 'replyReceived', outcome, error});
    });
    return () => {
      isCurrent = false;
    };
  }, [step, dispatch]);

  useEffect(() => {
    return () => {
      capture?.discardFrames();
    };
  }, [capture]);

  useTimeout(step === 'temperature' && reading, READING_SETTLE_MS, () =>
    sendEvent({type: 'readingSettled'}),
  );

  /** Call for every frame that the scanner analyses, with null if it holds no QR code. */
  function reportFrame(qrPayload) {
    const frameKind = classifyFrame(qrPayload, Date.now());
    setIsCardRepeated(frameKind === 'repeated' && (isCardRepeated || Boolean(qrPayload)));
    if (frameKind === 'new') sendEvent({type: 'cardScanned', qrPayload});
  }

  return {
    ...state,
    isCardRepeated,
    reportFrame,
    reportCapture: (frames, discardFrames) =>
      sendEvent({type: 'faceCaptured', capture: {frames, discardFrames}}),
    reportReading: tempC => sendEvent({type: 'readingReceived', tempC}),
    submitTypedTemperature: tempC => sendEvent({type: 'temperatureTyped', tempC}),
    retry: () => sendEvent({type: 'retryRequested'}),
    reset: () => sendEvent({type: 'reset'}),
  };
}
