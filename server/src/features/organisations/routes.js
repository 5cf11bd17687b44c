import {createOrganisationSchema, updateOrganisationSchema} from '@portico/domain/organisations';
import {Router} from 'express';
import {requireAdmin, requireEmployee, requirePerson} from '../../platform/http/guards.js';
import {readBody} from '../../platform/http/requestInput.js';
import {listTimeZones} from '../../platform/time.js';
import {findOrganisation} from './queries.js';
import {
  closeOrganisation,
  createOrganisation,
  editOrganisation,
  getSetupStatus,
} from './service.js';

export const routes = Router();

routes.get('/time-zones', requirePerson, (_request, response) => {
  response.json({items: listTimeZones()});
});

routes.post('/organisations', requirePerson, async (request, response) => {
  const input = readBody(request, createOrganisationSchema);
  response.json(await createOrganisation(request.context, input));
});

routes.get('/organisation', requireEmployee, async ({context}, response) => {
  response.json(await findOrganisation(context.database, context.actor.orgId));
});

routes.put('/organisation', requireAdmin, async (request, response) => {
  const input = readBody(request, updateOrganisationSchema);
  response.json(await editOrganisation(request.context, input));
});

routes.delete('/organisation', requireAdmin, async (request, response) => {
  await closeOrganisation(request.context);
  response.sendStatus(204);
});

routes.get('/organisation/setup', requireAdmin, async (request, response) => {
  response.json(await getSetupStatus(request.context));
});
