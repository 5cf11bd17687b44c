import {
  govIdSchema,
  idNumberComparisonSchema,
  idReviewSchema,
  MAX_ID_SCAN_COUNT,
} from '@portico/domain/govIds';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireAdmin, requireVisitor} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {acceptUploads} from '../../platform/http/uploads.js';
import {compareIdNumber, decideReview, listOpenReviews, viewReview} from './reviewService.js';
import {submitGovId} from './service.js';

export const routes = Router();

const acceptScans = acceptUploads({field: 'images', minCount: 1, maxCount: MAX_ID_SCAN_COUNT});

routes.post('/me/gov-id', requireVisitor, acceptScans, async (request, response) => {
  const input = readBody(request, govIdSchema);
  response.json(await submitGovId(request.context, input, request.uploads));
});

routes.get('/gov-id-reviews', requireAdmin, async (request, response) => {
  response.json(await listOpenReviews(request.context, readQuery(request, pageQuerySchema)));
});

routes.get('/gov-ids/:id/review', requireAdmin, async (request, response) => {
  response.json(await viewReview(request.context, readId(request)));
});

routes.post('/gov-ids/:id/review', requireAdmin, async (request, response) => {
  const input = readBody(request, idReviewSchema);
  response.json(await decideReview(request.context, readId(request), input));
});

routes.post('/gov-ids/:id/compare-number', requireAdmin, async (request, response) => {
  const input = readBody(request, idNumberComparisonSchema);
  response.json(await compareIdNumber(request.context, readId(request), input));
});
