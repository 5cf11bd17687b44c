import {pipeline} from 'node:stream/promises';
import {ApiError} from '@portico/domain/errors';
import {assertFound} from '../../platform/database/assertFound.js';
import {readInBatches} from '../../platform/database/readInBatches.js';
import {recordAuditEvent} from '../audit/service.js';
import {buildExportQuery} from '../datasets/queries.js';
import {findSite} from '../sites/queries.js';
import {buildExportEvent} from './auditEvents.js';
import {FORMATTERS} from './formats.js';

// Each export holds a pooled connection for as long as its client takes to read it.
const MAX_CONCURRENT_EXPORTS = 3;
const RETRY_AFTER_SECONDS = 10;

let activeExportCount = 0;

/** Streams a dataset into `openOutput()`, which is called once the export has been accepted. */
export async function exportDataset(context, datasetName, options, openOutput) {
  const {orgId} = context.actor;
  if (options.siteId) assertFound(await findSite(context.database, orgId, options.siteId), 'site');
  if (activeExportCount >= MAX_CONCURRENT_EXPORTS) {
    throw new ApiError('SERVER_BUSY', `at most ${MAX_CONCURRENT_EXPORTS} exports run at once`, {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
  activeExportCount += 1;
  try {
    await recordAuditEvent(context, context.database, buildExportEvent(datasetName, options));
    const query = buildExportQuery({datasetName, orgId, currentTime: context.clock.now()}, options);
    await pipeline(FORMATTERS[options.format](readInBatches(context.pool, query)), openOutput());
  } catch (error) {
    const wasCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!wasCancelledByClient) throw error;
  } finally {
    activeExportCount -= 1;
  }
}
