import {randomInt} from 'node:crypto';
import {createActivity} from '../../test/factories/activities.js';
import {
  createRegularisation,
  markAttendanceAt,
  recordShift,
} from '../../test/factories/attendance.js';
import {FACE_RESULTS} from '../standIns/fixtureFaceEngine.js';
import {HISTORY_DAY_COUNT} from './seedOrganisation.js';

const ABSENCE_PERCENT = 4;
const ACTIVITIES = [
  {minutesAgo: 1500, title: 'Supplier call', note: 'Agreed the new delivery window.'},
  {minutesAgo: 35, title: 'Fire drill', note: 'Second floor cleared in under four minutes.'},
  {minutesAgo: 10, title: 'Quarterly planning', note: null},
];

/** Each person misses one check-out, on a day that depends on personIndex. */
async function seedShifts(server, calendar, {person, personIndex, site, skippedOffsets}) {
  const location = {lat: site.lat + 0.0002, lng: site.lng};
  const latestArrival = calendar.getInstantFromNow(-randomInt(5, 45));
  for (let offset = -HISTORY_DAY_COUNT; offset <= 0; offset += 1) {
    const missesCheckOut = offset === -2 - personIndex;
    const isAbsent = !missesCheckOut && randomInt(100) < ABSENCE_PERCENT;
    if (isAbsent || skippedOffsets.includes(offset)) continue;
    const [inAt] = [calendar.getInstant(offset, 8, randomInt(25, 80)), latestArrival].sort();
    const outAt = offset < 0 && !missesCheckOut && calendar.getInstant(offset, 17, randomInt(75));
    if (inAt >= calendar.getInstant(offset, 0))
      await recordShift(server, person, inAt, outAt, location);
  }
}

export async function seedAttendance(
  server,
  {calendar, organisation, teams},
  leaveOffsetsByPerson,
) {
  const members = [
    {person: organisation.admin, site: organisation.site},
    ...teams.flatMap(({manager, reports, site}) =>
      [manager, ...reports].map(person => ({person, site})),
    ),
  ];
  // The developer makes today's check-in for these two.
  const demoPeople = [organisation.admin, teams[0].reports[0]];
  for (const [personIndex, {person, site}] of members.entries()) {
    const skippedOffsets = [
      ...(leaveOffsetsByPerson.get(person.id) ?? []),
      ...(demoPeople.includes(person) ? [0] : []),
    ];
    await seedShifts(server, calendar, {person, personIndex, site, skippedOffsets});
  }

  for (const {minutesAgo, ...activity} of ACTIVITIES) {
    server.clock.setTime(calendar.getInstantFromNow(-minutesAgo));
    for (const person of demoPeople) await createActivity(person, activity);
  }
  await createRegularisation(teams[0].manager, {date: calendar.getDate(-3)});
  await createRegularisation(teams[0].reports[0], {
    date: calendar.getDate(-4),
    outTime: '17:30',
    reason: 'I left straight from a supplier meeting',
  });

  server.faceEngine.setResult(FACE_RESULTS.spoof);
  await markAttendanceAt(server, teams[0].reports[1], calendar.getInstantFromNow(-20));
  server.faceEngine.reset();
}
