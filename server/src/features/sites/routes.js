import {siteListQuerySchema, siteSchema} from '@portico/domain/organisations';
import {Router} from 'express';
import {requireAdmin, requireEmployee} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {createSite, editSite, getSite, listSites, removeSite, restoreSite} from './service.js';

export const routes = Router();

routes.get('/sites', requireEmployee, async (request, response) => {
  response.json(await listSites(request.context, readQuery(request, siteListQuerySchema)));
});

routes.post('/sites', requireAdmin, async (request, response) => {
  response.json(await createSite(request.context, readBody(request, siteSchema)));
});

routes.get('/sites/:id', requireEmployee, async (request, response) => {
  response.json(await getSite(request.context, readId(request)));
});

routes.put('/sites/:id', requireAdmin, async (request, response) => {
  response.json(await editSite(request.context, readId(request), readBody(request, siteSchema)));
});

routes.delete('/sites/:id', requireAdmin, async (request, response) => {
  response.json(await removeSite(request.context, readId(request)));
});

routes.post('/sites/:id/restore', requireAdmin, async (request, response) => {
  response.json(await restoreSite(request.context, readId(request)));
});
