import {assertFound} from '../../platform/database/assertFound.js';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {findPerson} from '../people/queries.js';
import {updatePreferences} from './queries.js';

/** The reply of `GET /me`, and of every route that returns the signed-in person. */
export async function describeAccount(context, db, personId) {
  const person = assertFound(await findPerson(db, personId), 'person');
  return {...person, ...(await runFeatureHooks(context, 'describePerson', db, person))};
}

export function savePreferences(context, preferences) {
  return context.transact(async db => {
    await updatePreferences(db, context.actor.id, preferences);
    return describeAccount(context, db, context.actor.id);
  });
}
