import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {INITIAL_KIOSK_STATE, reduceKioskState} from './kioskReducer.js';

const SCAN = {type: 'cardScanned', qrPayload: 'card'};
const PROCEED = {type: 'replyReceived', outcome: {result: 'proceed'}};
const CAPTURE = {type: 'faceCaptured', capture: {frames: ['frame']}};
const READING = {type: 'readingReceived', tempC: 36.8};
const SETTLE = {type: 'readingSettled'};
const ALLOW = {type: 'replyReceived', outcome: {result: 'allowed'}};
const RETRY = {type: 'retryRequested'};
const UP_TO_CHECK = [SCAN, PROCEED, CAPTURE, READING, SETTLE];

const createFailure = code => ({type: 'requestFailed', error: {code}});
const applyEvents = (...events) => events.reduce(reduceKioskState, INITIAL_KIOSK_STATE);

describe('reduceKioskState', () => {
  test('checks the entry after a card, a face and a reading', () => {
    expect(applyEvents(...UP_TO_CHECK)).toMatchObject({
      step: 'checkingEntry',
      reading: {tempC: 36.8, temperatureSource: 'bluetooth'},
    });
  });

  test('ignores a reading taken before the scan', () => {
    expect(applyEvents(READING, SCAN, PROCEED, CAPTURE, SETTLE)).toMatchObject({
      step: 'temperature',
      reading: null,
    });
  });

  test.each([29.9, 45.1])('asks again after a reading of %d °C', tempC => {
    const state = applyEvents(SCAN, PROCEED, CAPTURE, {...READING, tempC}, SETTLE);

    expect(state).toMatchObject({step: 'temperature', implausibleTempC: tempC});
  });

  test('uses the last of several readings', () => {
    const state = applyEvents(SCAN, PROCEED, CAPTURE, READING, {...READING, tempC: 38.1}, SETTLE);

    expect(state.reading.tempC).toBe(38.1);
  });

  test('replaces the characters of a binary QR code that the server would refuse', () => {
    expect(applyEvents({...SCAN, qrPayload: 'a\0 b'}).qrPayload).toBe('a??b');
  });

  test('ignores a second card during a check', () => {
    expect(applyEvents(SCAN, {...SCAN, qrPayload: 'other card'}).qrPayload).toBe('card');
  });

  test('asks for a new capture, and keeps the reading, after poor frames', () => {
    const state = applyEvents(...UP_TO_CHECK, createFailure('POOR_QUALITY'));

    expect(state).toMatchObject({step: 'face', capture: null, reading: {tempC: 36.8}});
  });

  test('waits for the visitor before a third capture', () => {
    const poorQuality = createFailure('POOR_QUALITY');
    const events = [...UP_TO_CHECK, poorQuality, CAPTURE, SETTLE, poorQuality];

    expect([applyEvents(...events).step, applyEvents(...events, RETRY).step]).toEqual([
      'error',
      'face',
    ]);
  });

  test('repeats the same check after a timeout', () => {
    expect(applyEvents(...UP_TO_CHECK, createFailure('TIMEOUT'), RETRY)).toEqual(
      applyEvents(...UP_TO_CHECK),
    );
  });

  test('keeps only the outcome once a result is shown', () => {
    expect(applyEvents(...UP_TO_CHECK, ALLOW)).toEqual({
      ...INITIAL_KIOSK_STATE,
      step: 'result',
      outcome: ALLOW.outcome,
    });
  });

  test('never checks an entry without a card, a face and a reading, in any order of events', () => {
    const eventArbitrary = fc.constantFrom(
      ...UP_TO_CHECK,
      ALLOW,
      RETRY,
      {type: 'reset'},
      {...READING, tempC: 20},
      createFailure('TIMEOUT'),
      createFailure('POOR_QUALITY'),
    );
    fc.assert(
      fc.property(fc.nat(UP_TO_CHECK.length), fc.array(eventArbitrary), (prefixLength, events) => {
        const {step, qrPayload, capture, reading} = applyEvents(
          ...UP_TO_CHECK.slice(0, prefixLength),
          ...events,
        );

        expect(step !== 'checkingEntry' || Boolean(qrPayload && capture && reading)).toBe(true);
      }),
      {numRuns: 1000},
    );
  });
});
