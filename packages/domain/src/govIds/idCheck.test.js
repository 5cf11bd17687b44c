import {expect, test} from 'vitest';
import {getIdCheck} from './idCheck.js';

const VISIT_DATE = '2027-03-10';

function buildGovId(status, {expiryDate = null, hasScan = false} = {}) {
  return {status, hasScan, extracted: {expiryDate}};
}

test.each([
  ['no ID', 'missing', null, null],
  ['a failed ID', 'failed', buildGovId('failed'), null],
  ['an undecided review', 'manual_review', buildGovId('manual_review', {hasScan: true}), null],
  ['an undecided review without a scan', 'rescan_needed', buildGovId('manual_review'), null],
  ['a failed review', 'failed', buildGovId('manual_review'), {decision: 'failed'}],
  ['a change of identity', 'rescan_needed', buildGovId('pending'), {decision: 'verified'}],
  ['expiry on the visit date', 'verified', buildGovId('verified', {expiryDate: VISIT_DATE}), null],
  ['expiry on the day before', 'expired', buildGovId('verified', {expiryDate: '2027-03-09'}), null],
  [
    'an earlier expiry typed by the reviewer',
    'expired',
    buildGovId('manual_review'),
    {decision: 'verified', expiryDate: '2027-03-09'},
  ],
])('%s gives the status %s', (_case, expectedStatus, govId, review) => {
  expect(getIdCheck(govId, review, VISIT_DATE).status).toBe(expectedStatus);
});

test.each([
  ['software', buildGovId('verified'), null],
  ['person', buildGovId('manual_review'), {decision: 'verified'}],
])('reports an ID as verified by %s', (verifiedBy, govId, review) => {
  expect(getIdCheck(govId, review, VISIT_DATE)).toEqual({status: 'verified', verifiedBy});
});
