import {notifyPeople} from '../notifications/service.js';
import {buildNewScanNeededNotification} from './notifications.js';
import {deleteExpiredScans} from './queries.js';

function removeExpiredScans(context) {
  return context.transact(async db => {
    for (const review of await deleteExpiredScans(db, context.clock.now())) {
      await notifyPeople(context, db, [review.visitorId], buildNewScanNeededNotification(review));
      context.realtime.publishChange(db, {topics: ['Me', 'Visits'], personIds: [review.visitorId]});
      context.realtime.publishChange(db, {topics: ['GovIds'], orgId: review.orgId});
    }
  });
}

export const jobs = [
  {name: 'delete-expired-id-scans', cron: '*/10 * * * *', run: removeExpiredScans},
];
