import {activityQuerySchema, activitySchema} from '@portico/domain/activities';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireEmployee} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {acceptUploads} from '../../platform/http/uploads.js';
import {countTodayActivities, createActivity, getActivity, listActivities} from './service.js';

export const routes = Router();
const acceptPhoto = acceptUploads({field: 'photo', minCount: 0, maxCount: 1});

routes.get('/activities', requireEmployee, async (request, response) => {
  response.json(await listActivities(request.context, readQuery(request, pageQuerySchema)));
});

routes.post('/activities', requireEmployee, acceptPhoto, async (request, response) => {
  const [photo] = request.uploads;
  response.json(await createActivity(request.context, readBody(request, activitySchema), photo));
});

routes.get('/activities/today-count', requireEmployee, async (request, response) => {
  response.json(await countTodayActivities(request.context));
});

routes.get('/activities/:id', requireEmployee, async (request, response) => {
  const query = readQuery(request, activityQuerySchema);
  response.json(await getActivity(request.context, readId(request), query));
});
