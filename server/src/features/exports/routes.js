import {DATASET_NAMES, exportQuerySchema} from '@portico/domain/integrations';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readQuery} from '../../platform/http/requestInput.js';
import {exportDataset} from './service.js';

const SOCKET_IDLE_TIMEOUT_MS = 120000;

export const routes = Router();

for (const datasetName of DATASET_NAMES) {
  routes.get(`/exports/${datasetName}`, requireAdmin, async (request, response) => {
    const options = readQuery(request, exportQuerySchema);
    await exportDataset(request.context, datasetName, options, () =>
      response.setTimeout(SOCKET_IDLE_TIMEOUT_MS).attachment(`${datasetName}.${options.format}`),
    );
  });
}
