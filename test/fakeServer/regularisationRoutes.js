import {
  assertRegularisationAllowed,
  getRegularisationWindow,
  listDaysToRegularise,
  regularisationSchema,
} from '@portico/domain/attendance';
import {ApiError} from '@portico/domain/errors';
import {validateInput} from '@portico/domain/validation';
import {getApprovalProgress, startApproval, withdrawApproval} from './approvalFlow.js';
import {
  applyCorrection,
  describeTimes,
  findAttendanceRecord,
  getSiteName,
  getUtcDate,
  listDays,
  listPunches,
  resolveShiftInput,
} from './attendanceRecords.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

const getSubjectKey = request => ({subject: 'regularisation', subjectId: request.id});

export function listPendingRegularisations({state}, personId) {
  const requests = filterRecords(state.regularisations, {personId, status: 'pending'});
  return requests.map(({id, date}) => ({id, date}));
}

function describeRequest(fake, request) {
  const {id, date, reason, status, level, createdAt} = request;
  const siteName = getSiteName(fake, request.siteId);
  return {id, date, reason, status, level, createdAt, siteName, ...describeTimes(request)};
}

function describeDetail(fake, request) {
  const {personId, date} = request;
  const before = request.replacedRecord ?? findAttendanceRecord(fake, personId, date);
  return {
    ...describeRequest(fake, request),
    before: before?.inAt ? describeTimes(before) : null,
    punches: listPunches(fake, personId, date),
  };
}

function createApprovalSubject(fake) {
  const getRequest = id => getRecord(fake.state.regularisations, {id});
  return {
    applyDecision({subjectId, status, level}) {
      const request = Object.assign(getRequest(subjectId), {status, level});
      if (status !== 'approved') return;
      request.replacedRecord = {...findAttendanceRecord(fake, request.personId, request.date)};
      applyCorrection(fake, {
        ...request,
        origin: 'regularisation',
        regularisationId: subjectId,
        authorId: request.personId,
        enteredAt: request.createdAt,
      });
    },
    getSummary: id => ({id, date: getRequest(id).date, ...describeTimes(getRequest(id))}),
    getDetail: id => describeDetail(fake, getRequest(id)),
  };
}

export function registerRegularisationRoutes(fake) {
  const regularisations = [];
  fake.state.regularisations = regularisations;
  fake.approvalSubjects.regularisation = createApprovalSubject(fake);

  const getLimits = actor => ({
    today: getUtcDate(fake.clock.now()),
    pendingDates: listPendingRegularisations(fake, actor.id).map(request => request.date),
  });
  const describeWithProgress = (actor, request) => ({
    ...describeDetail(fake, request),
    progress: getApprovalProgress(fake, actor, getSubjectKey(request)),
  });

  fake.addRoute('GET /regularisations', 'employee', ({actor}) => {
    const requests = filterRecords(regularisations, {personId: actor.id});
    return buildSinglePage(requests.map(request => describeRequest(fake, request)));
  });

  fake.addRoute('GET /regularisations/suggestions', 'employee', ({actor}) => {
    const {today, pendingDates} = getLimits(actor);
    const days = listDays(fake, actor, getRegularisationWindow(today));
    return {today, pendingDates, days: listDaysToRegularise(days, pendingDates)};
  });

  fake.addRoute('POST /regularisations', 'employee', ({actor, body}) => {
    const input = validateInput(regularisationSchema, body);
    assertRegularisationAllowed({date: input.date, ...getLimits(actor)});
    const request = {
      ...input,
      ...resolveShiftInput(fake, actor.orgId, input),
      id: fake.createId(),
      personId: actor.id,
      status: 'pending',
      level: 1,
      createdAt: fake.clock.now(),
    };
    regularisations.unshift(request);
    startApproval(fake, {...getSubjectKey(request), orgId: actor.orgId, requesterId: actor.id});
    return describeWithProgress(actor, request);
  });

  fake.addRoute('GET /regularisations/:id', 'employee', ({actor, params}) =>
    describeWithProgress(actor, getRecord(regularisations, {id: params.id, personId: actor.id})),
  );

  fake.addRoute('POST /regularisations/:id/cancel', 'employee', ({actor, params}) => {
    const request = getRecord(regularisations, {id: params.id, personId: actor.id});
    if (request.status !== 'pending')
      throw new ApiError('REQUEST_NOT_CANCELLABLE', 'status must be pending');
    request.status = 'cancelled';
    withdrawApproval(fake, getSubjectKey(request));
    return describeWithProgress(actor, request);
  });
}
