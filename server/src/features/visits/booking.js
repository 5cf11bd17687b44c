import {ApiError} from '@portico/domain/errors';
import {assertVisitReschedulable, assertVisitTimes} from '@portico/domain/visits';
import {assertFound} from '../../platform/database/assertFound.js';
import {shareLockOrganisation} from '../organisations/shareLockOrganisation.js';
import {findPerson, lockPerson} from '../people/queries.js';
import {isVisitorBlocked} from '../visitors/blockQueries.js';
import {emailVisitor, notifyHost} from './visitEvents.js';
import {shareLockActiveSite} from './bookingQueries.js';
import {describeVisitDetail} from './describeVisitDetail.js';
import {createQrToken} from './qrPayload.js';
import {insertVisit} from './queries.js';
import {requestApproval, restartApproval} from './transitions.js';
import {lockAccessibleVisit} from './visitAccess.js';

// Each booking notifies approvers.
const BOOKING_LIMIT = {name: 'visit-booking', count: 60, windowSeconds: 3600};

/** The error does not say that the visitor is blocked. */
export async function assertBookingAvailable(db, orgId, visitorId) {
  if (await isVisitorBlocked(db, orgId, visitorId)) {
    throw new ApiError('BOOKING_UNAVAILABLE', 'booking is not available at this organisation');
  }
}

/** Returns the host's orgId. Until the commit, the host stays active and the site unarchived. */
async function lockHostAndSite(db, {hostId, siteId}) {
  const {orgId} = assertFound(await shareLockActiveSite(db, siteId), 'site');
  await shareLockOrganisation(db, orgId);
  const host = await findPerson(db, hostId);
  if (!host?.active || host.orgId !== orgId) {
    throw new ApiError(
      'NOT_FOUND',
      "hostId must identify an active employee of siteId's organisation",
    );
  }
  return orgId;
}

export async function bookVisit(context, input) {
  const {actor, clock, rateLimiter} = context;
  assertVisitTimes(input, clock.now());
  await rateLimiter.consume(BOOKING_LIMIT, actor.id);
  return context.transact(async db => {
    const orgId = await lockHostAndSite(db, input);
    await lockPerson(db, actor.id);
    await assertBookingAvailable(db, orgId, actor.id);

    const visit = await insertVisit(db, {
      ...input,
      orgId,
      visitorId: actor.id,
      start: new Date(input.start),
      end: new Date(input.end),
      qrToken: createQrToken(),
      createdAt: clock.now(),
    });
    await requestApproval(context, db, visit);
    await emailVisitor(context, db, visit, 'requested');
    return describeVisitDetail(context, db, visit);
  });
}

export function rescheduleVisit(context, visitId, input) {
  const {actor, clock} = context;
  return context.transact(async db => {
    const lockedVisit = await lockAccessibleVisit(db, actor, visitId);
    const {siteId = lockedVisit.siteId, purpose = lockedVisit.purpose} = input;
    assertVisitReschedulable(lockedVisit, clock.now());
    assertVisitTimes(input, clock.now());
    await lockHostAndSite(db, {hostId: lockedVisit.hostId, siteId});
    await assertBookingAvailable(db, lockedVisit.orgId, actor.id);

    const visit = await restartApproval(context, db, lockedVisit, {
      siteId,
      purpose,
      start: new Date(input.start),
      end: new Date(input.end),
      rescheduleCount: lockedVisit.rescheduleCount + 1,
    });
    await emailVisitor(context, db, visit, 'rescheduled');
    if (lockedVisit.status === 'approved') await notifyHost(context, db, visit, 'rescheduled');
    return describeVisitDetail(context, db, visit);
  });
}
