import {assertFound} from '../../platform/database/assertFound.js';
import {recordAuditEvent} from '../audit/service.js';
import {lockPerson} from '../people/queries.js';
import {publishVisitorChange} from '../visits/visitEvents.js';
import {buildBlockChangeEvent} from './auditEvents.js';
import {deleteBlock, insertBlock, selectBlockPage} from './blockQueries.js';

async function recordBlockChange(context, db, change, block) {
  await recordAuditEvent(context, db, buildBlockChangeEvent(change, block));
  await publishVisitorChange(context, db, block.visitorId);
  context.realtime.publishChange(db, {topics: ['Security', 'Visits'], orgId: context.actor.orgId});
}

export function listBlocks({database, actor}, query) {
  return selectBlockPage(database, actor.orgId, query);
}

/** Open visits keep their status, so that unblocking restores them. The gate checks the block. */
export function blockVisitor(context, input) {
  return context.transact(async db => {
    await lockPerson(db, input.visitorId);
    const block = await insertBlock(db, context.actor.orgId, input, context.clock.now());
    await recordBlockChange(context, db, 'blocked', assertFound(block, 'visitor'));
    return block;
  });
}

export function unblockVisitor(context, blockId) {
  return context.transact(async db => {
    const block = await deleteBlock(db, context.actor.orgId, blockId);
    await recordBlockChange(context, db, 'unblocked', assertFound(block, 'block'));
  });
}
