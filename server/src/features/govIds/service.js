import {isDeepStrictEqual} from 'node:util';
import {ApiError} from '@portico/domain/errors';
import {ID_SCAN_RETENTION_DAYS, ID_SCAN_SIDE_PIXELS, maskIdNumber} from '@portico/domain/govIds';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {normaliseImage} from '../../platform/images.js';
import {addDuration} from '../../platform/time.js';
import {readFaceTemplate} from '../faces/enrolledFace.js';
import {lockPerson} from '../people/queries.js';
import {hashIdNumber} from './hashIdNumber.js';
import {describeOwnGovId} from './idStatus.js';
import * as queries from './queries.js';
import {deleteReviews} from './reviewQueries.js';

export const ID_CHECK_LIMIT = {name: 'id-check', count: 20, windowSeconds: 3600};

/** What an ID is compared with. */
async function readIdentity(context, db, {id, kind, name}) {
  return {kind, name, template: await readFaceTemplate(context, db, id)};
}

async function publishIdentityChange(context, db, person) {
  await runFeatureHooks(context, 'onVisitorIdentityChanged', db, person);
  context.realtime.publishChange(db, {topics: ['Me'], personIds: [person.id]});
}

async function replaceGovId({actor, clock, encryption}, db, {idType, idNumber, result, scans}) {
  await queries.deleteGovId(db, actor.id);
  const {id} = await queries.insertGovId(db, actor.id, {
    ...result,
    idType,
    numberMasked: maskIdNumber(idNumber),
    numberHash: hashIdNumber(encryption, idNumber),
    submittedAt: clock.now(),
  });
  if (result.status === 'manual_review') {
    const expiresAt = addDuration(clock.now(), {days: ID_SCAN_RETENTION_DAYS});
    await queries.insertScans(db, id, scans.map(encryption.encrypt), expiresAt);
  }
}

export async function submitGovId(context, {idType, idNumber}, images) {
  const {actor, clock, database, idVerifier, rateLimiter} = context;
  await rateLimiter.consume(ID_CHECK_LIMIT, actor.id);
  const scans = await Promise.all(images.map(image => normaliseImage(image, ID_SCAN_SIDE_PIXELS)));
  const identity = await readIdentity(context, database, actor);
  const result = await idVerifier.verifyId({
    idType,
    idNumber,
    images,
    fullName: identity.name,
    template: identity.template,
    currentTime: clock.now(),
  });

  return context.transact(async db => {
    const person = await lockPerson(db, actor.id);
    if (!person || !isDeepStrictEqual(await readIdentity(context, db, person), identity)) {
      throw new ApiError('CONFLICT', 'the name or face changed while the ID was being checked');
    }
    await replaceGovId(context, db, {idType, idNumber, result, scans});
    await publishIdentityChange(context, db, person);
    return describeOwnGovId(context, db, actor.id);
  });
}

/**
 * Withdraws every verification of the person's ID. Neither the number nor a verified scan is
 * stored, so checking the ID again takes a new submission.
 */
export async function requireNewIdCheck(context, db, person, reason) {
  const govId = await queries.markGovIdPending(db, person.id, reason);
  if (!govId) return;
  await deleteReviews(db, govId.id);
  await queries.deleteScansWithoutOpenReview(db, govId.id);
  await publishIdentityChange(context, db, person);
}
