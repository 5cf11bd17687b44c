import {employeeListQuerySchema, employeeSchema} from '@portico/domain/organisations';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {
  deactivateEmployee,
  editEmployee,
  getEmployee,
  listEmployees,
  reactivateEmployee,
} from './service.js';

export const routes = Router();

routes.get('/employees', requireAdmin, async (request, response) => {
  response.json(await listEmployees(request.context, readQuery(request, employeeListQuerySchema)));
});

routes.get('/employees/:id', requireAdmin, async (request, response) => {
  response.json(await getEmployee(request.context, readId(request)));
});

routes.put('/employees/:id', requireAdmin, async (request, response) => {
  const changes = readBody(request, employeeSchema);
  response.json(await editEmployee(request.context, readId(request), changes));
});

routes.post('/employees/:id/deactivate', requireAdmin, async (request, response) => {
  response.json(await deactivateEmployee(request.context, readId(request)));
});

routes.post('/employees/:id/reactivate', requireAdmin, async (request, response) => {
  response.json(await reactivateEmployee(request.context, readId(request)));
});
