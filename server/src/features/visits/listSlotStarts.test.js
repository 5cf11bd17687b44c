import {expect, test} from 'vitest';
import {listSlotStarts} from './listSlotStarts.js';

const CURRENT_TIME = new Date('2027-03-01T09:00:00Z');

test("starts after the current time, with the zone's offset", () => {
  const [firstStart] = listSlotStarts('2027-03-01', 'Asia/Kolkata', CURRENT_TIME);

  expect(firstStart).toBe('2027-03-01T15:00:00.000+05:30');
});

test('is empty for a past date', () => {
  expect(listSlotStarts('2027-02-28', 'UTC', CURRENT_TIME)).toEqual([]);
});

test.each([
  ['2027-03-27', 48],
  ['2027-03-28', 46],
  ['2027-10-31', 50],
])('%s in Berlin has %i slots', (date, expectedCount) => {
  expect(listSlotStarts(date, 'Europe/Berlin', CURRENT_TIME)).toHaveLength(expectedCount);
});
