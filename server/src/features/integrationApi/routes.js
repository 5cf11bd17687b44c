import {
  apiEmployeeChangesSchema,
  apiNewEmployeeSchema,
  DATASET_NAMES,
} from '@portico/domain/integrations';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireApiKey} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {deactivateEmployee, editEmployee, reactivateEmployee} from '../employees/service.js';
import {inviteEmployee, revokeInvitation} from '../invitations/service.js';
import {getEmployeeRecord, listChanges} from './service.js';

const requireWriteScope = requireApiKey('employees:write');

export const routes = Router();

for (const datasetName of DATASET_NAMES) {
  routes.get(
    `/v1/${datasetName}`,
    requireApiKey(`${datasetName}:read`),
    async (request, response) => {
      const query = readQuery(request, pageQuerySchema);
      response.json(await listChanges(request.context, datasetName, query));
    },
  );
}

routes.post('/v1/employees', requireWriteScope, async (request, response) => {
  const input = readBody(request, apiNewEmployeeSchema);
  const {id, email} = await inviteEmployee(request.context, {...input, roles: ['employee']});
  response.json({invitationId: id, email});
});

routes.delete('/v1/invitations/:id', requireWriteScope, async (request, response) => {
  await revokeInvitation(request.context, readId(request));
  response.sendStatus(204);
});

routes.patch('/v1/employees/:id', requireWriteScope, async (request, response) => {
  await editEmployee(request.context, readId(request), readBody(request, apiEmployeeChangesSchema));
  response.json(await getEmployeeRecord(request.context, readId(request)));
});

routes.post('/v1/employees/:id/deactivate', requireWriteScope, async (request, response) => {
  await deactivateEmployee(request.context, readId(request));
  response.json(await getEmployeeRecord(request.context, readId(request)));
});

routes.post('/v1/employees/:id/reactivate', requireWriteScope, async (request, response) => {
  await reactivateEmployee(request.context, readId(request));
  response.json(await getEmployeeRecord(request.context, readId(request)));
});
