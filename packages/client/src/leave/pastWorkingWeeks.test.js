import {beforeAll, expect, test} from 'vitest';
import {translations} from '../i18n/en/index.js';
import {activateLanguage} from '../i18n/index.js';
import {buildCalendarDays} from './buildCalendarDays.js';
import {previewLeave} from './previewLeave.js';

// Saturday became a working day on Wednesday 10 March.
const WORK_CALENDAR = {
  workingDays: [1, 2, 3, 4, 5, 6],
  pastWorkingWeeks: [{lastDate: '2027-03-09', workingDays: [1, 2, 3, 4, 5]}],
  holidays: [],
};

beforeAll(() => activateLanguage('en', translations));

test('the calendar shows each date under the working week of its time', () => {
  const calendar = {...WORK_CALENDAR, ownLeave: [], teamLeave: []};

  const days = buildCalendarDays('2027-03', '2027-03-17', calendar);

  const saturdays = days.filter(day => day.weekday === 6);
  expect(saturdays.map(day => day.isWorkingDay)).toEqual([false, true, true, true]);
});

test('the preview counts each date under the working week of its time', () => {
  const balances = {...WORK_CALENDAR, year: 2027, items: [{typeId: 'annual', remainingDays: 20}]};
  const thursdayToSaturday = {typeId: 'annual', from: '2027-03-04', to: '2027-03-06'};

  expect(previewLeave(thursdayToSaturday, [balances]).title).toBe('2 days');
});
