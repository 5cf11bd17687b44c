import {startServerWithStandIns} from '../../test/support/startServerWithStandIns.js';
import {createDemoCalendar} from './demoCalendar.js';
import {seedAdminQueues} from './seedAdminQueues.js';
import {seedAttendance} from './seedAttendance.js';
import {seedLeave} from './seedLeave.js';
import {seedOrganisation} from './seedOrganisation.js';
import {seedVisits} from './seedVisits.js';

/** Makes the demo logins start at the consent screen, with only today's notifications unread. */
async function prepareDemoLogins({database}, {organisation, teams}) {
  const personIds = [organisation.admin.id, teams[0].reports[0].id];
  await database.execute('DELETE FROM face_enrolments WHERE person_id = ANY ($1)', [personIds]);
  await database.execute('DELETE FROM face_consents WHERE person_id = ANY ($1)', [personIds]);
  await database.execute(`UPDATE people SET face_status = 'none' WHERE id = ANY ($1)`, [personIds]);
  await database.execute(
    `UPDATE notifications SET read_at = created_at WHERE created_at < now() - interval '12 hours'`,
  );
  await database.execute('DELETE FROM pgboss.job');
}

/** The areas are seeded one after another, and an inbox is ordered by sequence_number. */
async function renumberNotifications({database}) {
  const rows = await database.queryRows(
    'SELECT id FROM notifications ORDER BY created_at, sequence_number',
  );
  for (const {id} of rows) {
    await database.execute('UPDATE notifications SET sequence_number = DEFAULT WHERE id = $1', [
      id,
    ]);
  }
}

/** Replays a month of an organisation's life through the API, so that the data obeys every rule. */
export async function seedDatabase(config) {
  console.log('Creating the demo organisation...');
  const server = await startServerWithStandIns({config: {...config, port: 0}});
  try {
    const calendar = createDemoCalendar();
    const demo = {calendar, ...(await seedOrganisation(server, calendar))};
    const leaveOffsetsByPerson = await seedLeave(server, demo);
    await seedAttendance(server, demo, leaveOffsetsByPerson);
    await seedVisits(server, demo);
    await seedAdminQueues(server, demo);
    await renumberNotifications(server);
    await prepareDemoLogins(server, demo);
  } finally {
    await server.close();
  }
}
