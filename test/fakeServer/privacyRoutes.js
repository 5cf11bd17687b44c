import {isAdmin} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {EMPLOYEE_DELETION_DELAY_DAYS} from '@portico/domain/privacy';
import moment from 'moment';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

const omitOrgId = ({orgId, ...request}) => request;

export function assertAdminRemains({state}, person) {
  const colleagues = filterRecords(state.people, {orgId: person.orgId, active: true}).filter(
    colleague => colleague !== person,
  );
  if (colleagues.length > 0 && !colleagues.some(isAdmin)) {
    throw new ApiError('LAST_ADMIN', 'the organisation must keep an active admin');
  }
}

/** Covers an employee's deletion request. Nothing is erased but the request's own details. */
export function registerPrivacyRoutes(fake) {
  const requests = [];

  fake.addRoute('POST /me/deletion-request', 'employee', ({actor}) => {
    assertAdminRemains(fake, actor);
    const requestedAt = fake.clock.now();
    const scheduledAt = moment.utc(requestedAt).add(EMPLOYEE_DELETION_DELAY_DAYS, 'days').toDate();
    actor.deletionRequest = {id: fake.createId(), requestedAt, scheduledAt};
    const request = {...actor.deletionRequest, status: 'open'};
    requests.push({
      ...request,
      orgId: actor.orgId,
      personId: actor.id,
      personName: actor.name,
      personEmail: actor.email,
      completedAt: null,
    });
    return request;
  });

  fake.addRoute('DELETE /me/deletion-request', 'employee', ({actor}) => {
    requests.splice(requests.indexOf(getRecord(requests, {personId: actor.id})), 1);
    actor.deletionRequest = null;
  });

  fake.addRoute('GET /deletion-requests', 'admin', ({actor: {orgId}}) =>
    buildSinglePage(filterRecords(requests, {orgId}).map(omitOrgId)),
  );

  fake.addRoute(
    'POST /deletion-requests/:id/confirm',
    'admin',
    ({actor: {orgId}, params: {id}}) => {
      const request = getRecord(requests, {orgId, id});
      Object.assign(request, {
        status: 'done',
        completedAt: fake.clock.now(),
        personId: null,
        personName: null,
        personEmail: null,
      });
      return omitOrgId(request);
    },
  );
}
