import {ACTIVE_LEAVE_STATUSES, doRangesOverlap} from '@portico/domain/leave';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {sendDecision} from '../../../../test/factories/approvals.js';
import {
  applyForLeave,
  cancelLeave,
  createLeaveType,
  getLeaveBalance,
  listLeaveRequests,
} from '../../../../test/factories/leave.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {addDays} from '../../platform/time.js';

const server = setUpTestServer();
const YEARLY_DAYS = 2;
const FIRST_DATE = '2027-03-08';
const RUN_COUNT = 20;

const application = fc.record({
  action: fc.constant('apply'),
  startOffset: fc.nat(11),
  extraDayCount: fc.nat(1),
  halfDay: fc.boolean(),
});
const transition = fc.record({
  action: fc.constantFrom('approved', 'approved', 'approved', 'rejected', 'cancel'),
  requestIndex: fc.nat(7),
});
const sizeRange = {minLength: 4, maxLength: 8};
/** Each scenario opens with applications, so that later operations have requests to act on. */
const scenario = fc.tuple(
  fc.array(application, sizeRange),
  fc.array(transition, sizeRange),
  fc.array(fc.oneof(application, transition), sizeRange),
  fc.array(fc.oneof(application, transition), sizeRange),
);

let organisation;
let leaveType;

beforeAll(async () => {
  organisation = await createOrganisation(server);
  leaveType = await createLeaveType(organisation, {yearlyDays: YEARLY_DAYS});
});

function sendOperation(employee, requests, operation) {
  if (operation.action === 'apply') {
    const from = addDays(FIRST_DATE, operation.startOffset);
    const to = addDays(from, operation.extraDayCount);
    return applyForLeave(employee, {typeId: leaveType.id, from, to, halfDay: operation.halfDay});
  }
  const requestId = requests[operation.requestIndex % requests.length]?.id;
  if (operation.action === 'cancel') return cancelLeave(employee, requestId);
  return sendDecision(organisation.admin, 'leave', requestId, {
    decision: operation.action,
    comment: 'Decided',
  });
}

async function expectConsistentLeave(employee) {
  const requests = await listLeaveRequests(employee);
  const activeRequests = requests.filter(({status}) => ACTIVE_LEAVE_STATUSES.includes(status));
  for (const request of activeRequests) {
    expect(activeRequests.filter(other => doRangesOverlap(request, other))).toEqual([request]);
  }

  const approvedDays = requests
    .filter(({status}) => status === 'approved')
    .reduce((total, {days}) => total + days, 0);
  const {remainingDays} = await getLeaveBalance(employee, {name: leaveType.name});
  expect(approvedDays).toBeLessThanOrEqual(YEARLY_DAYS);
  expect(remainingDays).toBe(YEARLY_DAYS - approvedDays);
}

/** Runs the batches in order, and the operations of one batch concurrently. */
async function runBatches(batches) {
  const employee = await createEmployee(server, organisation);
  for (const batch of batches) {
    const requests = await listLeaveRequests(employee);

    const responses = await Promise.all(
      batch.map(operation => sendOperation(employee, requests, operation)),
    );

    expect(responses.filter(({status}) => status >= 500)).toEqual([]);
    await expectConsistentLeave(employee);
  }
}

test('no sequence of apply, approve, reject and cancel overdraws or overlaps', async () => {
  const runSequentially = batches => runBatches(batches.flat().map(operation => [operation]));

  await fc.assert(fc.asyncProperty(scenario, runSequentially), {numRuns: RUN_COUNT});
});

test('no concurrent mix of apply, approve, reject and cancel overdraws or overlaps', async () => {
  await fc.assert(fc.asyncProperty(scenario, runBatches), {numRuns: RUN_COUNT});
});
