import {ApiError} from '@portico/domain/errors';
import {requireNewIdCheck} from '../govIds/service.js';
import {describeAccount} from '../me/service.js';
import {lockPerson} from '../people/queries.js';
import {updateVisitorProfile} from './profileQueries.js';

export function saveVisitorProfile(context, profile) {
  return context.transact(async db => {
    const person = await lockPerson(db, context.actor.id);
    if (person.kind === 'employee') {
      throw new ApiError('ALREADY_EMPLOYEE', 'an employee cannot have a visitor profile');
    }
    await updateVisitorProfile(db, person.id, profile);
    if (profile.name !== person.name) await requireNewIdCheck(context, db, person, 'name_changed');
    context.realtime.publishChange(db, {topics: ['Me'], personIds: [person.id]});
    return describeAccount(context, db, person.id);
  });
}
