import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createFace, createObservation} from '../../../../test/factories/observations.js';
import {
  captureReducer,
  createCaptureState,
  FRAME_INTERVAL_MS,
  HINT_DELAY_MS,
  MAX_RESEND_AGE_MS,
  STEADY_DURATION_MS,
} from './captureReducer.js';
import {findFramingIssues} from './findFramingIssues.js';

const GOOD_VIEW = createObservation();
const SHIFTED_VIEW = createObservation([createFace({centreX: 400})]);
const DISTANT_VIEW = createObservation([createFace({size: 40})]);
const EMPTY_VIEW = createObservation([]);
const TIMEOUT_ERROR = {status: 0, code: 'TIMEOUT'};
const BUSY_ERROR = {status: 503, code: 'SERVER_BUSY'};
const SPOOF_ERROR = {status: 422, code: 'SPOOF_DETECTED'};

/** Applies events in order. `delayMs` is the time since the previous event. */
function applyEvents(events, inspectTransition = () => {}) {
  let time = 1_000_000;
  return events.reduce((state, {delayMs = 0, ...fields}) => {
    time += delayMs;
    const event = {...fields, time};
    const nextState = captureReducer(state, event);
    inspectTransition(state, event, nextState);
    return nextState;
  }, createCaptureState('first-key'));
}

const observeView = (observation, delayMs) => ({type: 'observed', observation, delayMs});
const failSubmission = error => ({type: 'submissionFailed', error});
const retryAfter = delayMs => ({type: 'retried', captureId: 'second-key', delayMs});
const setPaused = isPaused => ({type: 'pauseChanged', isPaused});

function takeFrames(...frames) {
  const frameEvents = frames.flatMap(frame => [
    observeView(GOOD_VIEW, STEADY_DURATION_MS),
    {type: 'frameTaken', frame},
  ]);
  return [observeView(GOOD_VIEW), ...frameEvents];
}

const FULL_CAPTURE = takeFrames('a', 'b', 'c');

describe('scanning', () => {
  test.each([
    [STEADY_DURATION_MS - 1, false],
    [STEADY_DURATION_MS, true],
  ])('after %i ms of a steady face isFrameRequested is %s', (delayMs, expected) => {
    const state = applyEvents([observeView(GOOD_VIEW), observeView(GOOD_VIEW, delayMs)]);

    expect(state.isFrameRequested).toBe(expected);
  });

  test('requests no frame of a moving face', () => {
    const state = applyEvents([
      observeView(GOOD_VIEW),
      observeView(SHIFTED_VIEW, STEADY_DURATION_MS),
    ]);

    expect(state.isFrameRequested).toBe(false);
  });

  test('verifies after the third frame', () => {
    expect(applyEvents(FULL_CAPTURE)).toMatchObject({phase: 'verifying', frames: ['a', 'b', 'c']});
  });

  test('keeps its frames through one missed detection', () => {
    const state = applyEvents([...takeFrames('a'), observeView(EMPTY_VIEW, 100)]);

    expect(state).toMatchObject({issues: [], frames: ['a']});
  });

  test('drops its frames when the face leaves', () => {
    const state = applyEvents([...takeFrames('a'), observeView(EMPTY_VIEW, HINT_DELAY_MS)]);

    expect(state).toMatchObject({issues: ['no_face'], frames: []});
  });

  test('drops its frames on a pause', () => {
    expect(applyEvents([...takeFrames('a', 'b'), setPaused(true)]).frames).toEqual([]);
  });
});

describe('verifying', () => {
  test('continues through a pause', () => {
    const state = applyEvents([...FULL_CAPTURE, setPaused(true), {type: 'submissionSucceeded'}]);

    expect(state.phase).toBe('succeeded');
  });

  test('continues through a camera failure', () => {
    const state = applyEvents([
      ...FULL_CAPTURE,
      {type: 'cameraFailed', error: {code: 'CAMERA_BUSY'}},
    ]);

    expect(state.phase).toBe('verifying');
  });
});

describe('a retry', () => {
  test.each([TIMEOUT_ERROR, BUSY_ERROR])('resends the frames and their key after $code', error => {
    const state = applyEvents([...FULL_CAPTURE, failSubmission(error), retryAfter(20_000)]);

    expect(state).toMatchObject({
      phase: 'verifying',
      frames: ['a', 'b', 'c'],
      captureId: 'first-key',
    });
  });

  test('starts a capture with a new key after a refusal', () => {
    const state = applyEvents([...FULL_CAPTURE, failSubmission(SPOOF_ERROR), retryAfter(0)]);

    expect(state).toEqual(createCaptureState('second-key'));
  });

  test('does not resend stale frames', () => {
    const events = [failSubmission(TIMEOUT_ERROR), retryAfter(MAX_RESEND_AGE_MS + 1)];

    expect(applyEvents([...FULL_CAPTURE, ...events])).toEqual(createCaptureState('second-key'));
  });
});

describe('for any sequence of events', () => {
  const createEventArbitrary = (type, fields) =>
    fc.record({type: fc.constant(type), delayMs: fc.integer({min: 0, max: 900}), ...fields});
  const eventsArbitrary = fc.array(
    fc.oneof(
      {
        weight: 30,
        arbitrary: createEventArbitrary('observed', {observation: fc.constant(GOOD_VIEW)}),
      },
      {weight: 20, arbitrary: createEventArbitrary('frameTaken', {frame: fc.uuid()})},
      {
        weight: 6,
        arbitrary: createEventArbitrary('observed', {
          observation: fc.constantFrom(SHIFTED_VIEW, DISTANT_VIEW, EMPTY_VIEW),
        }),
      },
      {
        weight: 6,
        arbitrary: createEventArbitrary('submissionFailed', {
          error: fc.constantFrom(TIMEOUT_ERROR, SPOOF_ERROR),
        }),
      },
      {weight: 4, arbitrary: createEventArbitrary('retried', {captureId: fc.noBias(fc.uuid())})},
      createEventArbitrary('cameraFailed', {error: fc.constant({code: 'CAMERA_BUSY'})}),
      createEventArbitrary('pauseChanged', {isPaused: fc.boolean()}),
    ),
    {minLength: 50, maxLength: 200},
  );

  function assertEveryTransition(createInspector) {
    fc.assert(
      fc.property(eventsArbitrary, events => {
        applyEvents(events, createInspector());
      }),
    );
  }

  test('verifying always holds three frames', () => {
    assertEveryTransition(() => (_state, _event, nextState) => {
      if (nextState.phase === 'verifying') expect(nextState.frames).toHaveLength(3);
    });
  });

  test('a frame is requested only for a view without issues', () => {
    assertEveryTransition(() => (state, event, nextState) => {
      if (state.isFrameRequested || !nextState.isFrameRequested) return;
      expect(findFramingIssues(event.observation)).toEqual([]);
    });
  });

  test('no frame is requested while paused', () => {
    assertEveryTransition(() => (_state, _event, nextState) => {
      expect(nextState.isPaused && nextState.isFrameRequested).toBe(false);
    });
  });

  test('consecutive frames are at least FRAME_INTERVAL_MS apart', () => {
    assertEveryTransition(() => (state, event, nextState) => {
      if (nextState.frames.length <= Math.max(state.frames.length, 1)) return;
      expect(event.time - state.lastFrameAt).toBeGreaterThanOrEqual(FRAME_INTERVAL_MS);
    });
  });

  test('a hint is replaced no sooner than HINT_DELAY_MS after it appears', () => {
    assertEveryTransition(() => {
      let shownAt = 0;
      return (state, event, nextState) => {
        if (state.issues === nextState.issues) return;
        if (state.issues && nextState.issues) {
          expect(event.time - shownAt).toBeGreaterThanOrEqual(HINT_DELAY_MS);
        }
        shownAt = event.time;
      };
    });
  });

  test('one Idempotency-Key never covers two sets of frames', () => {
    assertEveryTransition(() => {
      const framesByKey = {};
      return (_state, _event, {phase, captureId, frames}) => {
        if (phase !== 'verifying') return;
        framesByKey[captureId] ??= frames;
        expect(frames).toEqual(framesByKey[captureId]);
      };
    });
  });
});
