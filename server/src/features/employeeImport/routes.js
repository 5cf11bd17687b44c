import {importOptionsSchema, MAX_IMPORT_FILE_BYTES} from '@portico/domain/organisations';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readBody, readQuery} from '../../platform/http/requestInput.js';
import {acceptUploads} from '../../platform/http/uploads.js';
import {importEmployees} from './service.js';

// The byte-order mark makes Excel save the file as UTF-8 again.
const TEMPLATE = '\ufeffname,email,roles,employee number,manager email\r\n';

const acceptFile = acceptUploads({
  field: 'file',
  minCount: 1,
  maxCount: 1,
  maxFileBytes: MAX_IMPORT_FILE_BYTES,
});

export const routes = Router();

routes.get('/invitations/import-template', requireAdmin, (_request, response) => {
  response.attachment('employees-template.csv').send(TEMPLATE);
});

routes.post('/invitations/import', requireAdmin, acceptFile, async (request, response) => {
  // A preview must never send email, whether the flag is in the form or in the query.
  const dryRun =
    readBody(request, importOptionsSchema).dryRun || readQuery(request, importOptionsSchema).dryRun;
  response.json(await importEmployees(request.context, request.uploads[0], {dryRun}));
});
