import {beforeAll, expect, test} from 'vitest';
import {translations} from '../i18n/en/index.js';
import {activateLanguage} from '../i18n/index.js';
import {describeGovId} from './describeGovId.js';

beforeAll(() => activateLanguage('en', translations));

function buildReviewedGovId(decisions, hasScan) {
  return {
    idType: 'passport',
    numberMasked: '•••• 02C3',
    extracted: {expiryDate: null},
    status: 'manual_review',
    checkStatus: hasScan ? 'manual_review' : 'rescan_needed',
    reason: 'unreadable',
    hasScan,
    reviews: decisions.map(decision => ({decision})),
  };
}

test.each([
  ['no review yet', 'Manual review', [], true],
  ['no review and no scan', 'Scan again', [], false],
  ['one verification', 'Verified', ['verified'], false],
  ['a verification and an open review', 'Manual review', ['verified', null], true],
  ['a verification and a review without a scan', 'Scan again', ['verified', null], false],
  ['a verification and a rejection', 'Not accepted', ['verified', 'failed'], false],
])('an ID with %s is labelled "%s"', (_case, expectedLabel, decisions, hasScan) => {
  expect(describeGovId(buildReviewedGovId(decisions, hasScan)).chip.label).toBe(expectedLabel);
});

test('the message of a manual review starts with its reason', () => {
  expect(describeGovId(buildReviewedGovId([], true)).message).toMatch(
    /^We couldn’t read the scan\./,
  );
});
