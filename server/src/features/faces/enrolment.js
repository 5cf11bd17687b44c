import {ApiError} from '@portico/domain/errors';
import {createAttemptError, findEnrolmentRefusal} from '@portico/domain/face';
import {readTemplateModelId} from '../../face/template.js';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {notifyAdmins} from '../notifications/service.js';
import {lockPerson} from '../people/queries.js';
import {recordAttempt} from './attempts.js';
import {INITIAL_SEARCH, searchDuplicates} from './duplicateSearch.js';
import {readFaceTemplate} from './enrolledFace.js';
import {describeFace, readEnrolmentState, refreshFaceStatus} from './faceState.js';
import {buildDuplicateNotification} from './notifications.js';
import * as queries from './queries/enrolments.js';
import {insertResetRequirement} from './queries/faceState.js';

/** Returns the number of tries that remain today, or throws the reason why none may be made. */
async function assertEnrolmentAllowed(context, db, person) {
  const state = await readEnrolmentState(context, db, person);
  const refusal = findEnrolmentRefusal(state);
  if (refusal) throw refusal;
  return state.remainingEnrolmentTries;
}

/** Locks the actor's row, and refuses if their membership changed during inference. */
async function lockActor({actor}, db) {
  const person = await lockPerson(db, actor.id);
  if (!person?.active || person.orgId !== actor.orgId) {
    throw new ApiError('CONFLICT', 'the account changed during the enrolment');
  }
  return person;
}

/**
 * Completes `search` under the organisation's enrolment lock, which is held until the commit, so
 * that the later of two simultaneous enrolments finds the earlier one.
 */
async function findDuplicateExclusively(context, db, query, search) {
  await queries.lockOrganisationEnrolments(db, query.orgId);
  const {duplicate} = await searchDuplicates(context, db, query, search);
  return duplicate;
}

async function acceptOrHoldEnrolment(context, db, employee, duplicate) {
  if (duplicate) {
    await queries.holdEnrolment(db, employee.id, duplicate);
    await notifyAdmins(context, db, employee.orgId, buildDuplicateNotification(employee));
  } else {
    await insertResetRequirement(db, employee);
  }
}

async function storeEnrolment(context, db, person, {template, portrait, cameraType, search}) {
  const {actor, clock, encryption} = context;
  const {orgId} = person;
  const duplicate =
    orgId && (await findDuplicateExclusively(context, db, {orgId, template}, search));
  await queries.deleteEnrolment(db, person.id);
  await queries.insertEnrolment(db, {
    personId: person.id,
    orgId,
    modelId: readTemplateModelId(template),
    template: encryption.encrypt(template),
    portrait: encryption.encrypt(portrait),
    cameraType,
    deviceId: actor.deviceId,
    enrolledAt: clock.now(),
  });
  if (orgId) await acceptOrHoldEnrolment(context, db, person, duplicate);
}

export async function enrolFace(context, {frames, cameraType}) {
  const {actor, database, faceEngine} = context;
  const {orgId} = actor;
  await assertEnrolmentAllowed(context, database, actor);
  const {template, portrait, ...assessment} = await faceEngine.enrolFace({frames, cameraType});
  // Nearly all of the search runs here, where it holds no lock.
  const search =
    template && orgId
      ? await searchDuplicates(context, database, {orgId, template}, INITIAL_SEARCH)
      : INITIAL_SEARCH;

  return context.transact(async db => {
    const person = await lockActor(context, db);
    const remainingTries = await assertEnrolmentAllowed(context, db, person);
    const attempt = await recordAttempt(context, db, {
      person,
      orgId,
      purpose: 'enrol',
      frames,
      assessment,
    });
    if (attempt.outcome !== 'passed') return createAttemptError(attempt, remainingTries - 1);

    await storeEnrolment(context, db, person, {template, portrait, cameraType, search});
    const enrolledPerson = await refreshFaceStatus(context, db, person);
    await runFeatureHooks(context, 'onFaceChanged', db, enrolledPerson);
    return {faceStatus: enrolledPerson.faceStatus, ...(await describeFace(context, db, person))};
  });
}

/** Applies the rules for employees to a face that was enrolled before its owner joined. */
export async function transferVisitorEnrolment(context, db, employee) {
  const template = await readFaceTemplate(context, db, employee.id);
  if (template) {
    const query = {orgId: employee.orgId, template};
    const duplicate = await findDuplicateExclusively(context, db, query, INITIAL_SEARCH);
    await queries.moveEnrolmentToOrganisation(db, employee);
    await acceptOrHoldEnrolment(context, db, employee, duplicate);
  }
  await refreshFaceStatus(context, db, employee);
}
