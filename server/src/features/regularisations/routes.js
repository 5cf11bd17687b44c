import {regularisationSchema} from '@portico/domain/attendance';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireEmployee} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {
  cancelRegularisation,
  getRegularisation,
  getSuggestions,
  listRegularisations,
  submitRegularisation,
} from './service.js';

export const routes = Router();

routes.get('/regularisations', requireEmployee, async (request, response) => {
  response.json(await listRegularisations(request.context, readQuery(request, pageQuerySchema)));
});

routes.post('/regularisations', requireEmployee, async (request, response) => {
  const input = readBody(request, regularisationSchema);
  response.json(await submitRegularisation(request.context, input));
});

routes.get('/regularisations/suggestions', requireEmployee, async (request, response) => {
  response.json(await getSuggestions(request.context));
});

routes.get('/regularisations/:id', requireEmployee, async (request, response) => {
  const {context} = request;
  response.json(await getRegularisation(context, context.database, readId(request)));
});

routes.post('/regularisations/:id/cancel', requireEmployee, async (request, response) => {
  response.json(await cancelRegularisation(request.context, readId(request)));
});
