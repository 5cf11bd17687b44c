import fc from 'fast-check';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {translations as en} from '../i18n/en/index.js';
import {translations as es} from '../i18n/es/index.js';
import {activateLanguage} from '../i18n/index.js';
import * as format from './index.js';

beforeEach(async () => {
  await activateLanguage('en', en);
  vi.setSystemTime('2027-03-01T21:30:00Z');
});

afterEach(() => vi.useRealTimers());

test('shows an instant in its own UTC offset', () => {
  expect(format.formatDateTime('2027-03-01T00:02:00+05:30')).toBe('1 Mar 2027, 00:02');
});

test.each([
  ['2027-03-02T07:30:00+10:00', 'Today'],
  ['2027-03-01T23:00:00+10:00', 'Yesterday'],
  ['2027-03-02T00:00:00+00:00', 'Tomorrow'],
  ['2027-03-08T09:00:00+00:00', 'Mon 8 Mar'],
  ['2026-12-24T09:00:00+00:00', '24 Dec 2026'],
])('names the day of %s by the site’s date: %s', (instant, expectedText) => {
  expect(format.formatRelativeDay(instant)).toBe(expectedText);
});

test.each([
  ['2027-04-02', '2027-04-02', '2 April'],
  ['2027-03-15', '2027-03-17', '15–17 March'],
  ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr'],
  ['2026-12-28', '2027-01-05', '28 Dec 2026 – 5 Jan 2027'],
])('formats the range %s to %s as %s', (from, to, expectedText) => {
  expect(format.formatDateRange(from, to)).toBe(expectedText);
});

test('formats any duration so that it parses back to the same minutes', () => {
  fc.assert(
    fc.property(fc.nat(100000), durationMinutes => {
      const [, hours, minutes] = format
        .formatDuration(durationMinutes)
        .match(/^(\d+)h ([0-5]\d)m$/);
      expect(hours * 60 + Number(minutes)).toBe(durationMinutes);
    }),
  );
});

test.each([
  ['Meera Nair', 'MN'],
  ['ángel de la Cruz', 'ÁC'],
  ['𠮷田', '𠮷'],
  [null, ''],
])('abbreviates %s to "%s"', (name, expectedInitials) => {
  expect(format.getInitials(name)).toBe(expectedInitials);
});

describe('in Spanish', () => {
  beforeEach(() => activateLanguage('es', es));

  test.each([
    ['formatLongDate', '2027-03-01', 'Lunes, 1 de marzo'],
    ['formatWeekdayDate', '2027-03-01', 'Lun 1 mar'],
    ['formatMonth', '2027-03', 'Marzo de 2027'],
    ['formatTimeAgo', '2027-03-01T19:30:00Z', 'Hace 2 horas'],
    ['formatTemperature', 37, '37,0 °C'],
    ['formatDistance', 2140, '2,1 km'],
  ])('%s(%s) is %s', (functionName, value, expectedText) => {
    expect(format[functionName](value)).toBe(expectedText);
  });
});
