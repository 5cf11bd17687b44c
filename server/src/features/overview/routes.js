import {siteQuerySchema} from '@portico/domain/attendance';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readQuery} from '../../platform/http/requestInput.js';
import {getOverview} from './service.js';

export const routes = Router();

routes.get('/overview', requireAdmin, async (request, response) => {
  response.json(await getOverview(request.context, readQuery(request, siteQuerySchema)));
});
