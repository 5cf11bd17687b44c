import {describe, expect, test} from 'vitest';
import {countWorkedMinutes, deriveRecord, getRecordStatus} from './record.js';

const createInstant = time => new Date(`2027-03-01T${time}Z`);
const createPunch = time => ({at: createInstant(time), siteId: 'north', lat: 1, lng: 2});

describe('getRecordStatus', () => {
  const openRecord = deriveRecord([createPunch('02:00')], null);

  test.each([
    ['17:59:59', 'present'],
    ['18:00:00', 'partial'],
  ])('at %s a record that began at 02:00 and has no outAt is %s', (time, expectedStatus) => {
    expect(getRecordStatus(openRecord, createInstant(time))).toBe(expectedStatus);
  });

  test('is absent without inAt', () => {
    expect(getRecordStatus({inAt: null}, createInstant('09:00'))).toBe('absent');
  });
});

describe('countWorkedMinutes', () => {
  test('agrees with the displayed minutes', () => {
    const record = {inAt: createInstant('09:00:59'), outAt: createInstant('17:00:01')};

    expect(countWorkedMinutes(record)).toBe(480);
  });
});

describe('deriveRecord', () => {
  const correction = {
    siteId: 'north',
    inAt: createInstant('08:00'),
    outAt: null,
    enteredAt: createInstant('12:00'),
  };

  test('ignores the punches that a correction supersedes', () => {
    const record = deriveRecord([createPunch('11:00')], correction);

    expect(record).toMatchObject({inAt: correction.inAt, outAt: null, source: 'regularised'});
  });

  test('keeps a punch made after the correction was entered', () => {
    const record = deriveRecord([createPunch('11:00'), createPunch('18:00')], correction);

    expect(record).toMatchObject({inAt: correction.inAt, outAt: createInstant('18:00')});
  });
});
