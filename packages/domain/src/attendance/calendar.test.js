import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {listDates, listWorkingDates} from '../leave/index.js';
import {describeDay, summariseDays} from './calendar.js';

const MARCH_DATES = listDates('2027-03-01', '2027-03-31');
const CALENDAR = {
  records: [
    {date: '2027-03-03', status: 'present', inAt: '09:00', outAt: '17:00', workedMinutes: 480},
    {date: '2027-03-04', status: 'partial', inAt: '09:00', outAt: null, workedMinutes: 0},
    {date: '2027-03-06', status: 'present', inAt: '09:00', outAt: '11:00', workedMinutes: 120},
  ],
  leaveDays: [
    {date: '2027-03-08', halfDay: false},
    {date: '2027-03-10', halfDay: false},
    {date: '2027-03-12', halfDay: true},
  ],
  holidays: [{date: '2027-03-09', name: 'Founders’ Day'}],
  workingDates: listWorkingDates(
    {from: '2027-03-01', to: '2027-03-31'},
    {workingDays: [1, 2, 3, 4, 5], holidayDates: ['2027-03-09']},
  ),
  joinedOn: '2027-03-02',
  leftOn: null,
  today: '2027-03-15',
};

describe('describeDay', () => {
  test.each([
    ['a day before joining', '2027-03-01', 'none'],
    ['a completed shift', '2027-03-03', 'present'],
    ['a shift without a check-out', '2027-03-04', 'partial'],
    ['a past working day without a punch', '2027-03-05', 'absent'],
    ['a worked Saturday', '2027-03-06', 'present'],
    ['a Sunday', '2027-03-07', 'day_off'],
    ['approved leave', '2027-03-08', 'leave'],
    ['a holiday within leave', '2027-03-09', 'holiday'],
    ['today before a punch', '2027-03-15', 'not_in'],
    ['tomorrow', '2027-03-16', 'none'],
  ])('%s (%s) is %s', (_description, date, expectedStatus) => {
    expect(describeDay(date, CALENDAR).status).toBe(expectedStatus);
  });

  test('is absent only on past days of the employment', () => {
    const dateArbitrary = fc.constantFrom(...MARCH_DATES);
    const employmentArbitrary = fc.record({
      joinedOn: dateArbitrary,
      leftOn: dateArbitrary,
      today: dateArbitrary,
    });

    fc.assert(
      fc.property(employmentArbitrary, ({joinedOn, leftOn, today}) =>
        MARCH_DATES.map(date => describeDay(date, {...CALENDAR, joinedOn, leftOn, today}))
          .filter(day => day.status === 'absent')
          .every(({date}) => date >= joinedOn && date < leftOn && date < today),
      ),
    );
  });
});

describe('summariseDays', () => {
  test('counts days by status and averages the completed shifts', () => {
    const days = MARCH_DATES.map(date => describeDay(date, CALENDAR));

    expect(summariseDays(days)).toEqual({
      presentDays: 2,
      partialDays: 1,
      absentDays: 3,
      leaveDays: 2.5,
      workedMinutes: 600,
      averageMinutes: 300,
    });
  });
});
