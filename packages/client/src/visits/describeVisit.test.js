import {beforeAll, expect, test} from 'vitest';
import {translations} from '../i18n/en/index.js';
import {activateLanguage} from '../i18n/index.js';
import {describeHostedVisit, formatVisitTime} from './describeVisit.js';
import {describeVisitRequest} from './describeVisitRequest.js';

const TIMES = {start: '2027-03-01T22:00:00+10:00', end: '2027-03-02T06:00:00+10:00'};

beforeAll(() => activateLanguage('en', translations));

test("marks a visit that ends on the site's next day", () => {
  expect(formatVisitTime(TIMES)).toBe('Mon 1 Mar, 22:00–06:00 (next day)');
});

test.each([
  ['On site', 'checked_in', null],
  ['Checked out', 'checked_in', TIMES.end],
  ['Not checked out', 'completed', null],
  ['Completed', 'completed', TIMES.end],
])(
  'a host sees "%s" for the status %s and checkedOutAt %s',
  (expectedLabel, status, checkedOutAt) => {
    const visit = {
      ...TIMES,
      status,
      checkedInAt: TIMES.start,
      checkedOutAt,
      actions: {canCheckOut: !checkedOutAt},
    };

    expect(describeHostedVisit(visit).chip.label).toBe(expectedLabel);
  },
);

test('a past visit whose idCheck is withheld has no identity chips', () => {
  const visit = {...TIMES, status: 'completed', visitorId: 'visitor-1', idCheck: null};

  expect(describeVisitRequest(visit).chips).toEqual([]);
});
