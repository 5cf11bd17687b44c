import {activitySchema} from '@portico/domain/activities';
import {resolveSite} from '@portico/domain/geofence';
import {validateInput} from '@portico/domain/validation';
import {getUtcDate} from './attendanceRecords.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

const describeActivity = ({personId, photo, ...activity}) => activity;

export function registerActivityRoutes(fake) {
  const {activities, sites} = Object.assign(fake.state, {activities: []});
  const getToday = () => getUtcDate(fake.clock.now());

  fake.addRoute('POST /activities', 'employee', ({actor, body: {photo, ...fields}}) => {
    const {accuracyM, isMocked, ...input} = validateInput(activitySchema, fields);
    const organisationSites = filterRecords(sites, {orgId: actor.orgId});
    const {site} = resolveSite(organisationSites, {...input, accuracyM, isMocked});
    const activity = {
      ...input,
      id: fake.createId(),
      personId: actor.id,
      siteName: site.name,
      date: getToday(),
      at: fake.clock.now().toISOString().replace('Z', '+00:00'),
      hasPhoto: Boolean(photo),
      // The axios adapter passes a file as its URI.
      photo: photo ? String(photo) : null,
    };
    activities.unshift(activity);
    return describeActivity(activity);
  });

  fake.addRoute('GET /activities', 'employee', ({actor}) =>
    buildSinglePage(filterRecords(activities, {personId: actor.id}).map(describeActivity)),
  );

  fake.addRoute('GET /activities/today-count', 'employee', ({actor}) => ({
    count: filterRecords(activities, {personId: actor.id, date: getToday()}).length,
  }));

  fake.addRoute('GET /activities/:id', 'employee', ({actor, params}) => {
    const activity = getRecord(activities, {personId: actor.id, id: params.id});
    return {...describeActivity(activity), photo: activity.photo};
  });
}
