import {unwrapBody} from '../support/apiClient.js';
import {SITE_LOCATION} from './accounts.js';

/** Returns the response, whatever its status. `photo` is a Buffer. */
export function submitActivity(person, overrides) {
  const activity = {title: 'Fire drill', ...SITE_LOCATION, accuracyM: 10};
  return person.api.postForm('/activities', {...activity, ...overrides});
}

export function createActivity(person, overrides) {
  return unwrapBody(submitActivity(person, overrides));
}

export async function listActivities(person) {
  return (await unwrapBody(person.api.get('/activities'))).items;
}
