import {auditQuerySchema} from '@portico/domain/organisations';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readQuery} from '../../platform/http/requestInput.js';
import {listAuditEvents} from './service.js';

export const routes = Router();

routes.get('/audit-events', requireAdmin, async (request, response) => {
  response.json(await listAuditEvents(request.context, readQuery(request, auditQuerySchema)));
});
