import {ApiError} from '@portico/domain/errors';
import {assertManualCheckInAllowed, OVERRIDE_REASON} from '@portico/domain/gate';
import {assertFound} from '../../platform/database/assertFound.js';
import {recordAuditEvent} from '../audit/service.js';
import {lockPerson} from '../people/queries.js';
import {isVisitorBlocked} from '../visitors/blockQueries.js';
import {findVisit, lockVisit} from '../visits/queries.js';
import {buildManualCheckInEvent} from './auditEvents.js';
import {recordGateEvent} from './recordGateEvent.js';

/** An admin's override of the card, face and temperature checks for an approved visit. */
export function checkInManually(context, visitId, {comment}) {
  const {id: adminId, orgId} = context.actor;
  return context.transact(async db => {
    const unlockedVisit = await findVisit(db, visitId);
    assertFound(unlockedVisit?.orgId === orgId, 'visit');
    await lockPerson(db, unlockedVisit.visitorId);
    const visit = await lockVisit(db, visitId);
    assertManualCheckInAllowed(visit, context.clock.now());
    if (await isVisitorBlocked(db, orgId, visit.visitorId)) {
      throw new ApiError('VISITOR_BLOCKED', 'the visitor is blocked by the organisation');
    }

    const decision = {result: 'allowed', reason: OVERRIDE_REASON};
    await recordGateEvent(context, db, visit, {
      ...decision,
      orgId,
      siteId: visit.siteId,
      overrideBy: adminId,
      overrideComment: comment,
    });
    await recordAuditEvent(context, db, buildManualCheckInEvent(visit, comment));
    return decision;
  });
}
