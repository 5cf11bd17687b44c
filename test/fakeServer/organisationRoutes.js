import {normaliseRoles, ROLES} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {
  createOrganisationSchema,
  DEFAULT_TEMP_LIMIT_C,
  employeeListQuerySchema,
  invitationSchema,
  siteSchema,
} from '@portico/domain/organisations';
import {validateInput} from '@portico/domain/validation';
import {describeAccount} from './accountRoutes.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

function joinOrganisation(fake, person, membership) {
  if (person.kind === 'employee') throw new ApiError('ALREADY_EMPLOYEE', 'orgId is already set');
  Object.assign(person, {kind: 'employee', joinedAt: fake.clock.now(), ...membership});
}

export function describeEmployee({state}, person) {
  const {id, name, email, roles, employeeNumber, managerId, faceStatus, active, joinedAt} = person;
  const managerName = state.people.find(manager => manager.id === managerId)?.name ?? null;
  const identity = {id, name, sortName: name.toLowerCase(), email, employeeNumber};
  return {...identity, roles, managerId, managerName, faceStatus, active, joinedAt};
}

function describeMembership({state}, person) {
  const [organisation] = filterRecords(state.organisations, {id: person.orgId});
  const {id, name, code, timeZone} = organisation ?? {};
  return {
    organisation: organisation ? {id, name, code, timeZone} : null,
    hasReports: filterRecords(state.people, {managerId: person.id, active: true}).length > 0,
    invitations: filterRecords(state.invitations, {email: person.email}).map(invitation => ({
      id: invitation.id,
      roles: invitation.roles,
      organisationName: getRecord(state.organisations, {id: invitation.orgId}).name,
    })),
  };
}

function describeSetup({state}, orgId) {
  const activeEmployeeCount = filterRecords(state.people, {orgId, active: true}).length;
  return {
    hasSite: filterRecords(state.sites, {orgId}).length > 0,
    hasEmployee: activeEmployeeCount > 1 || filterRecords(state.invitations, {orgId}).length > 0,
    activeEmployeeCount,
  };
}

function registerSiteRoutes(fake) {
  fake.addRoute('GET /sites', 'employee', ({actor}) =>
    buildSinglePage(filterRecords(fake.state.sites, {orgId: actor.orgId})),
  );

  fake.addRoute('GET /sites/:id', 'employee', ({actor, params}) =>
    getRecord(fake.state.sites, {orgId: actor.orgId, id: params.id}),
  );

  fake.addRoute('POST /sites', 'admin', ({actor, body}) => {
    const input = validateInput(siteSchema, body);
    const site = {id: fake.createId(), orgId: actor.orgId, ...input, archivedAt: null};
    fake.state.sites.push(site);
    return site;
  });
}

function registerEmployeeRoutes(fake) {
  const {state} = fake;
  const describeInvitation = ({orgId, ...invitation}) => invitation;

  fake.addRoute('GET /employees', 'admin', ({actor, query}) => {
    const {active, role = 'employee', search = ''} = validateInput(employeeListQuerySchema, query);
    const employees = filterRecords(state.people, {orgId: actor.orgId, active})
      .map(person => describeEmployee(fake, person))
      .filter(
        ({roles, sortName}) => roles.includes(role) && sortName.includes(search.toLowerCase()),
      );
    return buildSinglePage(employees.sort((a, b) => a.sortName.localeCompare(b.sortName)));
  });

  fake.addRoute('GET /invitations', 'admin', ({actor}) =>
    buildSinglePage(filterRecords(state.invitations, {orgId: actor.orgId}).map(describeInvitation)),
  );

  fake.addRoute('POST /invitations', 'admin', ({actor: {orgId}, body}) => {
    const input = validateInput(invitationSchema, body);
    if (filterRecords(state.invitations, {orgId, email: input.email}).length > 0) {
      throw new ApiError('ALREADY_INVITED', 'email already has an invitation');
    }
    const invitation = {
      ...input,
      id: fake.createId(),
      orgId,
      sortName: input.name.toLowerCase(),
      roles: normaliseRoles(input.roles),
      sentAt: fake.clock.now(),
    };
    state.invitations.push(invitation);
    return describeInvitation(invitation);
  });

  function removeInvitation(actor, id) {
    const invitation = getRecord(state.invitations, {id, email: actor.email});
    state.invitations.splice(state.invitations.indexOf(invitation), 1);
    return invitation;
  }

  fake.addRoute('POST /invitations/:id/accept', 'account', ({actor, params}) => {
    const {orgId, name, roles, employeeNumber, managerId} = removeInvitation(actor, params.id);
    joinOrganisation(fake, actor, {orgId, name, roles, employeeNumber, managerId});
    return describeAccount(fake, actor);
  });

  fake.addRoute('POST /invitations/:id/decline', 'account', ({actor, params}) => {
    removeInvitation(actor, params.id);
    return describeAccount(fake, actor);
  });
}

export function registerOrganisationRoutes(fake) {
  const state = Object.assign(fake.state, {organisations: [], sites: [], invitations: []});
  fake.hooks.describePerson.push(person => describeMembership(fake, person));
  fake.hooks.describeSetup.push(orgId => describeSetup(fake, orgId));
  registerSiteRoutes(fake);
  registerEmployeeRoutes(fake);

  fake.addRoute('GET /time-zones', 'account', () => ({
    items: ['UTC', 'America/New_York', 'Asia/Kolkata', 'Europe/London', 'Europe/Madrid'],
  }));

  fake.addRoute('POST /organisations', 'account', ({actor, body}) => {
    const {name, adminName, timeZone} = validateInput(createOrganisationSchema, body);
    const organisation = {
      id: fake.createId(),
      name,
      code: `K7M2Q${'XYZWVUTS'[state.organisations.length]}`,
      timeZone,
      tempLimitC: DEFAULT_TEMP_LIMIT_C,
      workingDays: [1, 2, 3, 4, 5],
      createdAt: fake.clock.now(),
    };
    joinOrganisation(fake, actor, {orgId: organisation.id, name: adminName, roles: ROLES});
    state.organisations.push(organisation);
    fake.hooks.onOrganisationCreated.forEach(hook => hook(organisation));
    return organisation;
  });

  fake.addRoute('GET /organisation', 'employee', ({actor}) =>
    getRecord(state.organisations, {id: actor.orgId}),
  );

  fake.addRoute('GET /organisation/setup', 'admin', ({actor}) =>
    Object.assign({}, ...fake.hooks.describeSetup.map(hook => hook(actor.orgId))),
  );
}
