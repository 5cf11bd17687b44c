import {
  assertRegularisationAllowed,
  getRegularisationWindow,
  listDaysToRegularise,
} from '@portico/domain/attendance';
import {ApiError} from '@portico/domain/errors';
import {assertFound} from '../../platform/database/assertFound.js';
import {getLocalDate} from '../../platform/time.js';
import {getApprovalProgress, startApproval, withdrawApproval} from '../approvals/service.js';
import {loadCalendar} from '../attendance/calendars.js';
import {resolveCorrectedShift, selectCorrectionSite} from '../attendance/correctionService.js';
import {findAttendee} from '../attendance/queries/employees.js';
import {shareLockOrganisation} from '../organisations/shareLockOrganisation.js';
import {lockPerson} from '../people/queries.js';
import {describeRegularisation, describeRegularisationDetail} from './describeRegularisation.js';
import * as queries from './queries.js';

const SUBJECT = 'regularisation';

async function getOwnRequest({actor}, db, requestId) {
  const request = await queries.findRegularisation(db, requestId);
  return assertFound(request?.personId === actor.id ? request : null, 'regularisation request');
}

export async function getRegularisation(context, db, requestId) {
  const request = await getOwnRequest(context, db, requestId);
  return {
    ...(await describeRegularisationDetail(db, request)),
    progress: await getApprovalProgress(context, db, {subject: SUBJECT, subjectId: requestId}),
  };
}

export async function listRegularisations({database, actor}, query) {
  const {items, nextCursor} = await queries.selectRegularisationPage(database, actor.id, query);
  return {items: items.map(describeRegularisation), nextCursor};
}

async function listPendingDates(db, personId) {
  const requests = await queries.listPendingRegularisations(db, personId);
  return requests.map(request => request.date);
}

export async function getSuggestions(context) {
  const {database, actor, clock} = context;
  const employee = await findAttendee(database, actor.orgId, actor.id);
  const today = getLocalDate(clock.now(), employee.timeZone);
  const days = await loadCalendar(context, employee, getRegularisationWindow(today));
  const pendingDates = await listPendingDates(database, actor.id);
  return {today, pendingDates, days: listDaysToRegularise(days, pendingDates)};
}

export function submitRegularisation(context, input) {
  const {actor, clock} = context;
  const {date, reason} = input;
  return context.transact(async db => {
    await shareLockOrganisation(db, actor.orgId);
    await lockPerson(db, actor.id);
    const employee = await findAttendee(db, actor.orgId, actor.id);
    const site = await selectCorrectionSite(db, employee, input);
    assertRegularisationAllowed({
      date,
      today: getLocalDate(clock.now(), site.timeZone),
      pendingDates: await listPendingDates(db, actor.id),
    });
    const shift = await resolveCorrectedShift(context, db, {employee, site, input});

    const request = {...shift, siteId: site.id, date, reason, createdAt: clock.now()};
    const {id} = await queries.insertRegularisation(db, actor, request);
    await startApproval(context, db, {
      subject: SUBJECT,
      subjectId: id,
      orgId: actor.orgId,
      requesterId: actor.id,
    });
    return getRegularisation(context, db, id);
  });
}

export function cancelRegularisation(context, requestId) {
  return context.transact(async db => {
    await lockPerson(db, context.actor.id);
    const {status, level} = await getOwnRequest(context, db, requestId);
    if (status !== 'pending') {
      throw new ApiError('REQUEST_NOT_CANCELLABLE', `status must be pending, received ${status}`);
    }
    await queries.updateRegularisationStatus(db, requestId, {status: 'cancelled', level});
    await withdrawApproval(context, db, {subject: SUBJECT, subjectId: requestId});
    return getRegularisation(context, db, requestId);
  });
}
