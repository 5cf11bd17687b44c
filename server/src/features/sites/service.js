import {assertFound} from '../../platform/database/assertFound.js';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {normaliseTimeZone} from '../../platform/time.js';
import {recordAuditEvent} from '../audit/service.js';
import {buildSiteChangeEvent} from './auditEvents.js';
import * as queries from './queries.js';

async function recordSiteChange(context, db, change, site) {
  await recordAuditEvent(context, db, buildSiteChangeEvent(change, site));
  context.realtime.publishChange(db, {topics: ['Sites', 'Organisation'], orgId: site.orgId});
}

export function listSites({database, actor}, query) {
  return queries.selectSitePage(database, actor.orgId, query);
}

export async function getSite({database, actor}, siteId) {
  return assertFound(await queries.findSite(database, actor.orgId, siteId), 'site');
}

export function createSite(context, input) {
  return context.transact(async db => {
    const timeZone = normaliseTimeZone(input.timeZone);
    const site = await queries.insertSite(db, context.actor.orgId, {...input, timeZone});
    await recordSiteChange(context, db, 'created', site);
    return site;
  });
}

export function editSite(context, siteId, input) {
  return context.transact(async db => {
    const timeZone = normaliseTimeZone(input.timeZone);
    const site = await queries.updateSite(db, context.actor.orgId, siteId, {...input, timeZone});
    await recordSiteChange(context, db, 'updated', assertFound(site, 'site'));
    return site;
  });
}

/** Deletes a site, or archives it if any record refers to it. */
export function removeSite(context, siteId) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    const site = assertFound(await queries.findSite(db, orgId, siteId), 'site');
    if (await queries.deleteSiteWithoutHistory(db, siteId)) {
      await recordSiteChange(context, db, 'deleted', site);
      return {archived: false};
    }
    await queries.setArchivedAt(db, orgId, siteId, context.clock.now());
    await runFeatureHooks(context, 'onSiteArchived', db, site);
    await recordSiteChange(context, db, 'archived', site);
    return {archived: true};
  });
}

export function restoreSite(context, siteId) {
  return context.transact(async db => {
    const site = await queries.setArchivedAt(db, context.actor.orgId, siteId, null);
    await recordSiteChange(context, db, 'restored', assertFound(site, 'site'));
    return site;
  });
}
