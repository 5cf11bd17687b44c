import {getEntryStart, getVisitActions, getVisitStatus} from '@portico/domain/visits';
import {formatZonedTimestamp} from '../../platform/time.js';
import {createQrPayload} from './qrPayload.js';

const STATUSES_WITH_CARD = ['approved', 'checked_in'];

/** A visit as the actor sees it in a list. Only its visitor gets `qrPayload`. */
export function describeVisit({actor, clock, encryption}, {qrToken, ...visit}) {
  const currentTime = clock.now();
  const isVisitor = actor.id === visit.visitorId;
  const status = getVisitStatus(visit, currentTime);
  const hasCard = isVisitor && qrToken !== null && STATUSES_WITH_CARD.includes(status);
  const formatInstant = instant => formatZonedTimestamp(instant, visit.timeZone);
  return {
    ...visit,
    status,
    start: formatInstant(visit.start),
    end: formatInstant(visit.end),
    entryStart: formatInstant(getEntryStart(visit)),
    checkedInAt: formatInstant(visit.checkedInAt),
    checkedOutAt: formatInstant(visit.checkedOutAt),
    actions: getVisitActions(visit, {isVisitor, currentTime}),
    ...(hasCard && {qrPayload: createQrPayload(encryption, {id: visit.id, qrToken})}),
  };
}
