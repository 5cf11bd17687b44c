import {ApiError} from '@portico/domain/errors';
import {validateInput} from '@portico/domain/validation';
import {
  assertVisitReschedulable,
  assertVisitTimes,
  bookVisitSchema,
  hostSearchQuerySchema,
  organisationCodeSchema,
  rescheduleVisitSchema,
  slotQuerySchema,
} from '@portico/domain/visits';
import {listSlotStarts} from '../../server/src/features/visits/listSlotStarts.js';
import {getLocalDate} from '../../server/src/platform/time.js';
import {filterRecords, getRecord} from './records.js';
import {describeVisitDetail, isVisitorBlocked} from './visitRecords.js';
import {requestApproval} from './visitTransitions.js';

function assertBookingAvailable(fake, orgId, visitor) {
  if (isVisitorBlocked(fake, orgId, visitor.id)) {
    throw new ApiError('BOOKING_UNAVAILABLE', 'booking is not available at this organisation');
  }
}

function readBooking(fake, schema, body) {
  const input = validateInput(schema, body);
  assertVisitTimes(input, fake.clock.now());
  return {...input, start: new Date(input.start), end: new Date(input.end)};
}

export function registerBookingRoutes(fake) {
  const {state, clock} = fake;

  function getBookableOrganisation({actor, query}) {
    const {code} = validateInput(organisationCodeSchema, query);
    const [organisation] = filterRecords(state.organisations, {code});
    if (!organisation) throw new ApiError('ORGANISATION_NOT_FOUND', `code ${code} is unknown`);
    assertBookingAvailable(fake, organisation.id, actor);
    return organisation;
  }

  fake.addRoute('GET /booking/organisation', 'visitor', request => {
    const {id: orgId, code, name} = getBookableOrganisation(request);
    const sites = filterRecords(state.sites, {orgId, archivedAt: null}).map(site => ({
      id: site.id,
      name: site.name,
      timeZone: site.timeZone,
      today: getLocalDate(clock.now(), site.timeZone),
    }));
    return {code, name, sites};
  });

  fake.addRoute('GET /booking/hosts', 'visitor', request => {
    const {search} = validateInput(hostSearchQuerySchema, request.query);
    const orgId = getBookableOrganisation(request).id;
    const hosts = filterRecords(state.people, {orgId, active: true}).filter(({name}) =>
      ` ${name}`.toLowerCase().includes(` ${search}`.toLowerCase()),
    );
    return {items: hosts.map(({id, name}) => ({id, name}))};
  });

  fake.addRoute('GET /booking/slots', 'visitor', request => {
    const {siteId, date} = validateInput(slotQuerySchema, request.query);
    const site = getRecord(state.sites, {id: siteId, orgId: getBookableOrganisation(request).id});
    return {items: listSlotStarts(date, site.timeZone, clock.now())};
  });

  fake.addRoute('POST /visits', 'visitor', ({actor, body}) => {
    const booking = readBooking(fake, bookVisitSchema, body);
    const {orgId} = getRecord(state.sites, {id: booking.siteId, archivedAt: null});
    getRecord(state.people, {id: booking.hostId, orgId, active: true});
    assertBookingAvailable(fake, orgId, actor);
    const visit = {
      ...booking,
      id: fake.createId(),
      orgId,
      visitorId: actor.id,
      rescheduleCount: 0,
      cancelReason: null,
      checkedInAt: null,
      checkedOutAt: null,
    };
    state.visits.push(visit);
    return describeVisitDetail(fake, actor, requestApproval(fake, visit));
  });

  fake.addRoute('POST /visits/:id/reschedule', 'visitor', ({actor, params, body}) => {
    const visit = getRecord(state.visits, {id: params.id, visitorId: actor.id});
    assertVisitReschedulable(visit, clock.now());
    const changes = {
      ...readBooking(fake, rescheduleVisitSchema, body),
      rescheduleCount: visit.rescheduleCount + 1,
    };
    return describeVisitDetail(fake, actor, requestApproval(fake, visit, changes));
  });
}
