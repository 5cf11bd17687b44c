import {describeOwnGovId} from './idStatus.js';
import {jobs} from './jobs.js';
import {deleteGovId} from './queries.js';
import {clearCommentsByReviewer} from './reviewQueries.js';
import {routes} from './routes.js';
import {requireNewIdCheck} from './service.js';

async function describeGovId(context, db, person) {
  return {govId: person.kind === 'visitor' ? await describeOwnGovId(context, db, person.id) : null};
}

/**
 * Runs two hooks of other features, each with `(context, db, visitor)`: `onVisitorIdentityChanged`
 * when an ID is replaced or loses its verification, and `onGovIdReviewed` after a manual review.
 */
export const govIdsFeature = {
  routes,
  jobs,
  describePerson: describeGovId,
  onFaceChanged: (context, db, person) => requireNewIdCheck(context, db, person, 'face_changed'),
  onEmployeeJoined: (_context, db, person) => deleteGovId(db, person.id),
  exportPersonalData: describeGovId,
  erasePersonalData: (_context, db, person) => clearCommentsByReviewer(db, person),
};
