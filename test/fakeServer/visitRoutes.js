import {isAdmin} from '@portico/domain/accounts';
import {validateInput} from '@portico/domain/validation';
import {
  assertVisitApprovable,
  assertVisitCancellable,
  assertVisitClosable,
  assertVisitorOnSite,
  isVisitOpen,
  organisationVisitQuerySchema,
} from '@portico/domain/visits';
import {withdrawApproval} from './approvalFlow.js';
import {registerBookingRoutes} from './bookingRoutes.js';
import {registerGovIdRoutes} from './govIdRoutes.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';
import {registerVisitorRoutes} from './visitorRoutes.js';
import {
  describeVisit,
  describeVisitDetail,
  describeVisitForStaff,
  findVisit,
  updateVisit,
} from './visitRecords.js';

const PERIOD_FILTERS = {
  upcoming: visit => isVisitOpen(visit.status),
  present: visit => visit.actions.canCheckOut,
  past: visit => !isVisitOpen(visit.status),
};

function getAccessibleVisit(fake, {actor, params}) {
  const accessibleVisits = fake.state.visits.filter(
    ({visitorId, hostId, orgId}) =>
      [visitorId, hostId].includes(actor.id) || (isAdmin(actor) && actor.orgId === orgId),
  );
  return findVisit(fake, getRecord(accessibleVisits, {id: params.id}).id);
}

function listVisits(fake, {actor, query}, owner) {
  const {period, siteId, search = ''} = validateInput(organisationVisitQuerySchema, query);
  const visits = filterRecords(fake.state.visits, {...owner, ...(siteId && {siteId})})
    .sort((first, second) => first.start - second.start)
    .map(({id}) => describeVisit(fake, actor, findVisit(fake, id)))
    .filter(PERIOD_FILTERS[period])
    .filter(visit =>
      `${visit.visitorName} ${visit.hostName}`.toLowerCase().includes(search.toLowerCase()),
    );
  return buildSinglePage(period === 'past' ? visits.reverse() : visits);
}

function createApprovalSubject(fake) {
  function getDetail(visitId) {
    const visit = findVisit(fake, visitId);
    return describeVisitForStaff(fake, getRecord(fake.state.people, {id: visit.hostId}), visit);
  }

  return {
    hasOwnDecisionNotification: true,
    getDetail,
    getSummary(visitId) {
      const {id, start, end, siteName, idCheck} = getDetail(visitId);
      return {id, start, end, siteName, isIdVerified: idCheck.status === 'verified'};
    },
    assertDecidable({subjectId, decision}) {
      if (decision === 'approved') assertVisitApprovable(getDetail(subjectId));
    },
    applyDecision: ({subjectId, status, level}) =>
      updateVisit(fake, {id: subjectId}, {status, level}),
  };
}

export function registerVisitRoutes(fake) {
  const {state, clock} = fake;
  state.visits = [];
  fake.approvalSubjects.visit = createApprovalSubject(fake);
  fake.hooks.describePerson.push(person => ({
    hasBookedVisit: state.visits.some(visit => visit.visitorId === person.id),
  }));
  registerVisitorRoutes(fake);
  registerGovIdRoutes(fake);
  registerBookingRoutes(fake);

  fake.addRoute('GET /visits', 'visitor', request =>
    listVisits(fake, request, {visitorId: request.actor.id}),
  );

  fake.addRoute('GET /hosted-visits', 'employee', request =>
    listVisits(fake, request, {hostId: request.actor.id}),
  );

  fake.addRoute('GET /organisation/visits', 'admin', request =>
    listVisits(fake, request, {orgId: request.actor.orgId}),
  );

  fake.addRoute('GET /visits/:id', 'account', request =>
    describeVisitDetail(fake, request.actor, getAccessibleVisit(fake, request)),
  );

  fake.addRoute('POST /visits/:id/cancel', 'account', request => {
    const visit = getAccessibleVisit(fake, request);
    const isVisitor = request.actor.id === visit.visitorId;
    assertVisitCancellable(visit, {isVisitor, currentTime: clock.now()});
    withdrawApproval(fake, {subject: 'visit', subjectId: visit.id});
    const changes = {status: 'cancelled', cancelReason: isVisitor ? 'visitor' : 'organisation'};
    return describeVisit(fake, request.actor, updateVisit(fake, visit, changes));
  });

  fake.addRoute('POST /visits/:id/check-out', 'account', request => {
    const visit = getAccessibleVisit(fake, request);
    assertVisitorOnSite(visit);
    return describeVisit(
      fake,
      request.actor,
      updateVisit(fake, visit, {checkedOutAt: clock.now()}),
    );
  });

  fake.addRoute('POST /visits/:id/close', 'employee', request => {
    const visit = getAccessibleVisit(fake, request);
    assertVisitClosable(visit, clock.now());
    const changes = {status: 'completed', checkedOutAt: visit.checkedOutAt ?? clock.now()};
    return describeVisit(fake, request.actor, updateVisit(fake, visit, changes));
  });
}
