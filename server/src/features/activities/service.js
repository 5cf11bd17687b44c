import {ACTIVITY_PHOTO_SIDE_PIXELS} from '@portico/domain/activities';
import {resolveSite} from '@portico/domain/geofence';
import {assertFound} from '../../platform/database/assertFound.js';
import {decryptToDataUrl, normaliseImage} from '../../platform/images.js';
import {addDuration, formatZonedTimestamp, getLocalDate} from '../../platform/time.js';
import {listActiveSites} from '../sites/queries.js';
import * as queries from './queries.js';

const THUMBNAIL_SIDE_PIXELS = 200;
// A local day lasts 25 hours when daylight saving time ends.
const MAX_DAY_LENGTH_HOURS = 25;

function describeActivity(row) {
  const {id, title, note, siteName, lat, lng, date, hasPhoto, timeZone} = row;
  const at = formatZonedTimestamp(row.at, timeZone);
  const recordedOfflineAt = formatZonedTimestamp(row.recordedOfflineAt, timeZone);
  return {id, title, note, siteName, lat, lng, date, at, recordedOfflineAt, hasPhoto};
}

function describeActivityWithPhoto(encryption, row) {
  return {...describeActivity(row), photo: decryptToDataUrl(encryption, row.photo)};
}

async function preparePhoto(encryption, upload) {
  const photo = await normaliseImage(upload, ACTIVITY_PHOTO_SIDE_PIXELS);
  const thumbnail = await normaliseImage(photo, THUMBNAIL_SIDE_PIXELS);
  return {photo: encryption.encrypt(photo), thumbnail: encryption.encrypt(thumbnail)};
}

export async function createActivity(context, input, upload) {
  const {actor, clock, encryption, realtime} = context;
  const encryptedImages = upload && (await preparePhoto(encryption, upload));
  return context.transact(async db => {
    const {site} = resolveSite(await listActiveSites(db, actor.orgId), input);
    const at = clock.now();
    const activityId = await queries.insertActivity(db, actor, {
      ...input,
      siteId: site.id,
      hasPhoto: Boolean(upload),
      date: getLocalDate(at, site.timeZone),
      at,
    });
    if (upload) await queries.insertActivityPhoto(db, activityId, encryptedImages);
    realtime.publishChange(db, {topics: ['Activities'], personIds: [actor.id]});
    return describeActivity(await queries.findActivity(db, actor.id, activityId));
  });
}

export async function listActivities({database, actor}, query) {
  const page = await queries.selectActivityPage(database, actor.id, query);
  return {...page, items: page.items.map(describeActivity)};
}

export async function getActivity({database, actor, encryption}, activityId, {photoSize}) {
  const row = assertFound(await queries.findActivity(database, actor.id, activityId), 'activity');
  const photo = photoSize === 'thumbnail' ? row.thumbnail : row.photo;
  return describeActivityWithPhoto(encryption, {...row, photo});
}

/** Today is the local date at each activity's site. */
export async function countTodayActivities({database, actor, clock}) {
  const now = clock.now();
  const since = addDuration(now, {hours: -MAX_DAY_LENGTH_HOURS});
  const rows = await queries.listActivityDatesSince(database, actor.id, since);
  return {count: rows.filter(({date, timeZone}) => date === getLocalDate(now, timeZone)).length};
}

export async function exportPersonalData({encryption}, db, person) {
  const rows = await queries.listAllActivities(db, person.id);
  return {activities: rows.map(row => describeActivityWithPhoto(encryption, row))};
}
