import {pageQuerySchema} from '@portico/domain/validation';
import {blockVisitorSchema, visitorProfileSchema} from '@portico/domain/visits';
import {Router} from 'express';
import {requireAdmin, requirePerson} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {blockVisitor, listBlocks, unblockVisitor} from './blockService.js';
import {saveVisitorProfile} from './profileService.js';

export const routes = Router();

routes.put('/me/visitor-profile', requirePerson, async (request, response) => {
  response.json(await saveVisitorProfile(request.context, readBody(request, visitorProfileSchema)));
});

routes.get('/visitor-blocks', requireAdmin, async (request, response) => {
  response.json(await listBlocks(request.context, readQuery(request, pageQuerySchema)));
});

routes.post('/visitor-blocks', requireAdmin, async (request, response) => {
  response.json(await blockVisitor(request.context, readBody(request, blockVisitorSchema)));
});

routes.delete('/visitor-blocks/:id', requireAdmin, async (request, response) => {
  await unblockVisitor(request.context, readId(request));
  response.sendStatus(204);
});
