import {assertFound} from '../../platform/database/assertFound.js';
import {decryptToDataUrl} from '../../platform/images.js';
import {readPortrait} from '../faces/enrolledFace.js';
import {countOpenIdReviews} from '../govIds/reviewQueries.js';
import * as queries from './queries.js';

export async function getSummary({database, clock, actor}) {
  return {
    ...(await queries.countOpenItems(database, actor.orgId)),
    idReviewCount: await countOpenIdReviews(database, actor.orgId, clock.now()),
  };
}

export async function getAttempt(context, attemptId) {
  const {database, encryption, actor} = context;
  const {evidenceFrame, ...attempt} = assertFound(
    await queries.findAttempt(database, actor.orgId, attemptId),
    'face attempt',
  );
  // An old attempt must not give lasting access to a visitor's current portrait.
  const isPortraitVisible = evidenceFrame !== null || attempt.personKind === 'employee';
  return {
    ...attempt,
    frame: decryptToDataUrl(encryption, evidenceFrame),
    portrait: isPortraitVisible ? await readPortrait(context, database, attempt.personId) : null,
  };
}

export async function listDuplicates({database, encryption, actor}, query) {
  const page = await queries.selectDuplicatePage(database, actor.orgId, query);
  const items = page.items.map(duplicate => ({
    ...duplicate,
    portrait: decryptToDataUrl(encryption, duplicate.portrait),
    originalPortrait: decryptToDataUrl(encryption, duplicate.originalPortrait),
  }));
  return {...page, items};
}

export function listAttempts({database, actor}, query) {
  return queries.selectAttemptPage(database, actor.orgId, query);
}

export function listLocks({database, actor}, query) {
  return queries.selectLockPage(database, actor.orgId, query);
}

export function listWebcams({database, actor}, query) {
  return queries.selectWebcamPage(database, actor.orgId, query);
}

export function listResetRequests({database, actor}, query) {
  return queries.selectResetRequestPage(database, actor.orgId, query);
}
