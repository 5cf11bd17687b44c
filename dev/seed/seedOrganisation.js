import {createInvitation, createOrganisation, createSite} from '../../test/factories/accounts.js';
import {createEnrolledEmployee, enrolFace} from '../../test/factories/face.js';
import {createApiKey} from '../../test/factories/integrations.js';
import {createHoliday, setWorkingDays} from '../../test/factories/leave.js';
import {unwrapBody} from '../../test/support/apiClient.js';
import {ADMIN_NAME, buildStaffEmail, DEMO_LOGINS, TEAMS} from './demoPeople.js';

export const HISTORY_DAY_COUNT = 20;
const HOLIDAYS = [
  {offset: 12, name: 'Founders’ Day'},
  {offset: 55, name: 'Volunteering day'},
  {offset: 110, name: 'Company outing'},
];

async function createTeam(server, organisation, [managerName, ...reportNames], teamNumber) {
  const createMember = (name, memberNumber, membership) =>
    createEnrolledEmployee(server, organisation, {
      name,
      email: buildStaffEmail(name),
      employeeNumber: `NW-${teamNumber}0${memberNumber}`,
      ...membership,
    });
  const manager = await createMember(managerName, 0, {
    roles: ['approver'],
    managerId: organisation.admin.id,
  });
  const reports = [];
  for (const name of reportNames) {
    reports.push(await createMember(name, reports.length + 1, {managerId: manager.id}));
  }
  return {manager, reports};
}

export async function seedOrganisation(server, calendar) {
  const {timeZone} = calendar;
  server.clock.setTime(calendar.getInstant(-HISTORY_DAY_COUNT, 7));
  const organisation = await createOrganisation(server, {
    adminName: ADMIN_NAME,
    adminEmail: DEMO_LOGINS.admin,
    timeZone,
  });
  const {admin, site} = organisation;
  const depot = await createSite(admin, {
    name: 'Riverside Depot',
    lat: 51.4934,
    lng: 0.0098,
    timeZone,
  });
  await enrolFace(admin);
  await setWorkingDays(organisation, calendar.workingDays);
  for (const {offset, name} of HOLIDAYS) {
    await createHoliday(organisation, {date: calendar.getDate(offset), name});
  }

  const teams = [];
  for (const [index, teamSite] of [site, site, depot].entries()) {
    teams.push({
      ...(await createTeam(server, organisation, TEAMS[index], index + 1)),
      site: teamSite,
    });
  }
  const securityOfficer = teams[1].manager;
  const levels = [
    {kind: 'host'},
    {kind: 'people', name: 'Security', approverIds: [securityOfficer.id]},
  ];
  await unwrapBody(admin.api.put('/approval-chains/visit', {levels}));
  await createInvitation(organisation, {name: 'Jonas Weber', email: buildStaffEmail('Jonas')});
  await createApiKey(server, organisation, ['attendance:read', 'leave:read']);
  return {organisation, teams, securityOfficer};
}
