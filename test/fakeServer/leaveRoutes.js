import {
  assertHasWorkingDates,
  assertLeaveCancellable,
  assertRequestableYears,
  assertSufficientBalance,
  createOverlapError,
  getMonthRange,
  getYear,
  getYearRange,
  isLeaveCancellable,
  leaveCalendarQuerySchema,
  leaveRequestSchema,
  leaveYearQuerySchema,
} from '@portico/domain/leave';
import {validateInput} from '@portico/domain/validation';
import {getApprovalProgress, startApproval, withdrawApproval} from './approvalFlow.js';
import {getUtcDate} from './attendanceRecords.js';
import {registerLeavePolicyRoutes} from './leavePolicyRoutes.js';
import {
  describeLeaveRequest,
  getBalance,
  getWorkCalendar,
  getWorkingDates,
  listCharges,
  listOverlappingRequests,
  listTeamLeave,
} from './leaveRecords.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

const getToday = ({clock}) => getUtcDate(clock.now());
const getSubjectKey = request => ({subject: 'leave', subjectId: request.id});

export function listApprovedLeaveDays(fake, personId) {
  return filterRecords(fake.state.leaveRequests, {personId, status: 'approved'}).flatMap(request =>
    getWorkingDates(fake, request).map(date => ({date, halfDay: request.halfDay})),
  );
}

function applyForLeave(fake, {id: personId, orgId}, input) {
  const request = {
    id: fake.createId(),
    orgId,
    personId,
    ...input,
    status: 'pending',
    level: 1,
    createdAt: fake.clock.now(),
  };
  assertRequestableYears(input, getToday(fake));
  getRecord(fake.state.leaveTypes, {orgId, id: input.typeId});
  assertHasWorkingDates(getWorkingDates(fake, request), input);
  const [overlappingRequest] = listOverlappingRequests(fake, personId, input);
  if (overlappingRequest) throw createOverlapError(overlappingRequest);
  assertSufficientBalance(listCharges(fake, request));

  fake.state.leaveRequests.push(request);
  startApproval(fake, {...getSubjectKey(request), orgId, requesterId: personId});
  return describeLeaveRequest(fake, request);
}

function createApprovalSubject(fake) {
  const getRequest = id => getRecord(fake.state.leaveRequests, {id});
  return {
    assertDecidable({subjectId, decision, isFinalLevel}) {
      if (decision !== 'approved' || !isFinalLevel) return;
      assertSufficientBalance(listCharges(fake, getRequest(subjectId)));
    },
    applyDecision: ({subjectId, status, level}) =>
      Object.assign(getRequest(subjectId), {status, level}),
    getSummary: id => describeLeaveRequest(fake, getRequest(id)),
    getDetail(id) {
      const request = getRequest(id);
      return {
        ...describeLeaveRequest(fake, request),
        charges: listCharges(fake, request),
        teamLeave: listTeamLeave(fake, request.personId, request),
      };
    },
  };
}

export function registerLeaveRoutes(fake) {
  const state = Object.assign(fake.state, {leaveTypes: [], leaveRequests: [], holidays: []});
  const getOwnRequest = (actor, id) => getRecord(state.leaveRequests, {id, personId: actor.id});
  fake.approvalSubjects.leave = createApprovalSubject(fake);
  registerLeavePolicyRoutes(fake);

  fake.addRoute('GET /leave-balances', 'employee', ({actor, query}) => {
    const {year = getYear(getToday(fake))} = validateInput(leaveYearQuerySchema, query);
    const items = filterRecords(state.leaveTypes, {orgId: actor.orgId, archivedAt: null}).map(
      leaveType => getBalance(fake, {personId: actor.id, typeId: leaveType.id}, year),
    );
    return {year, items, ...getWorkCalendar(fake, actor.orgId, getYearRange(year))};
  });

  fake.addRoute('GET /leave-calendar', 'employee', ({actor, query}) => {
    const {month} = validateInput(leaveCalendarQuerySchema, query);
    const range = getMonthRange(month);
    const ownRequests = listOverlappingRequests(fake, actor.id, range);
    return {
      month,
      ...getWorkCalendar(fake, actor.orgId, range),
      ownLeave: ownRequests.map(request => describeLeaveRequest(fake, request)),
      teamLeave: listTeamLeave(fake, actor.id, range),
    };
  });

  fake.addRoute('GET /leave-requests', 'employee', ({actor}) => {
    const requests = filterRecords(state.leaveRequests, {personId: actor.id})
      .map(request => describeLeaveRequest(fake, request))
      .sort((first, second) => second.from.localeCompare(first.from));
    return buildSinglePage(requests);
  });

  fake.addRoute('POST /leave-requests', 'employee', ({actor, body}) =>
    applyForLeave(fake, actor, validateInput(leaveRequestSchema, body)),
  );

  fake.addRoute('GET /leave-requests/:id', 'employee', ({actor, params}) => {
    const request = getOwnRequest(actor, params.id);
    return {
      ...describeLeaveRequest(fake, request),
      canCancel: isLeaveCancellable(request, getToday(fake)),
      progress: getApprovalProgress(fake, actor, getSubjectKey(request)),
    };
  });

  fake.addRoute('POST /leave-requests/:id/cancel', 'employee', ({actor, params}) => {
    const request = getOwnRequest(actor, params.id);
    assertLeaveCancellable(request, getToday(fake));
    request.status = 'cancelled';
    withdrawApproval(fake, getSubjectKey(request));
    return describeLeaveRequest(fake, request);
  });
}
