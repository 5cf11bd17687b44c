import {unwrapBody} from '../support/apiClient.js';

// Factories use the HTTP API only, so they work against the real server and the fake server.

export const SITE_LOCATION = {lat: 51.5074, lng: -0.1278};

let emailCount = 0;

export function createEmail() {
  emailCount += 1;
  return `person-${emailCount}@example.test`;
}

/** Signs in, creating the account if needed. Returns the person with `token` and an `api` client. */
export async function signInAs(server, email = createEmail(), {deviceId, language} = {}) {
  const anonymousApi = server.createClient();
  await unwrapBody(anonymousApi.post('/auth/code', {email}));
  const code = await server.readSignInCode(email);
  const {token, person} = await unwrapBody(
    anonymousApi.post('/auth/verify', {email, code, deviceId, language}),
  );
  return {...person, token, api: server.createClient(token)};
}

export async function reloadPerson(person) {
  return {...person, ...(await unwrapBody(person.api.get('/me')))};
}

export function createSite(admin, overrides) {
  const site = {name: 'North Office', ...SITE_LOCATION, radiusM: 200, timeZone: 'UTC'};
  return unwrapBody(admin.api.post('/sites', {...site, ...overrides}));
}

/** Returns the organisation with its signed-in `admin` and, unless hasSite is false, its `site`. */
export async function createOrganisation(server, options = {}) {
  const {name = 'Northwind', adminName = 'Meera Nair', timeZone = 'UTC', hasSite = true} = options;
  const founder = await signInAs(server, options.adminEmail);
  const organisation = await unwrapBody(
    founder.api.post('/organisations', {name, adminName, timeZone}),
  );
  const admin = await reloadPerson(founder);
  return {...organisation, admin, site: hasSite ? await createSite(admin, {timeZone}) : null};
}

export function createInvitation(organisation, overrides) {
  const invitation = {email: createEmail(), name: 'Arjun Rao', roles: ['employee']};
  return unwrapBody(organisation.admin.api.post('/invitations', {...invitation, ...overrides}));
}

/** Returns a signed-in employee who has not enrolled a face. */
export async function createEmployee(
  server,
  organisation,
  {deviceId, language, ...overrides} = {},
) {
  const invitation = await createInvitation(organisation, overrides);
  const invitee = await signInAs(server, invitation.email, {deviceId, language});
  const person = await unwrapBody(invitee.api.post(`/invitations/${invitation.id}/accept`));
  return {...invitee, ...person};
}

export async function listNotifications(person) {
  return (await unwrapBody(person.api.get('/notifications'))).items;
}

export async function listAuditEvents(organisation, query) {
  return (await unwrapBody(organisation.admin.api.get('/audit-events', query))).items;
}
