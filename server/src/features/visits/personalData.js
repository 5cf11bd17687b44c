import {getVisitStatus} from '@portico/domain/visits';
import {cancelUpcomingVisits} from './cancellation.js';
import {anonymiseVisits, listVisitsInvolving} from './queries.js';

export async function exportPersonalData({clock}, db, person) {
  const visits = await listVisitsInvolving(db, person.id);
  return {
    visits: visits.map(visit => ({
      role: visit.visitorId === person.id ? 'visitor' : 'host',
      organisationName: visit.organisationName,
      siteName: visit.siteName,
      start: visit.start,
      end: visit.end,
      purpose: visit.purpose,
      status: getVisitStatus(visit, clock.now()),
      checkedInAt: visit.checkedInAt,
      checkedOutAt: visit.checkedOutAt,
    })),
  };
}

export async function erasePersonalData(context, db, {id}) {
  await cancelUpcomingVisits(context, db, {hostId: id}, 'host_unavailable');
  await cancelUpcomingVisits(context, db, {visitorId: id}, 'visitor_deleted');
  await anonymiseVisits(db, id);
}
