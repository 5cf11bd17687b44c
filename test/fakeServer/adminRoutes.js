import {normaliseRoles} from '@portico/domain/accounts';
import {employeeSchema, siteSchema, updateOrganisationSchema} from '@portico/domain/organisations';
import {validateInput} from '@portico/domain/validation';
import {registerIntegrationRoutes} from './integrationRoutes.js';
import {describeEmployee} from './organisationRoutes.js';
import {assertAdminRemains, registerPrivacyRoutes} from './privacyRoutes.js';
import {getRecord} from './records.js';

function getOwnRecord(records, {actor, params}) {
  return getRecord(records, {orgId: actor.orgId, id: params.id});
}

function deleteOwnRecord(records, request) {
  records.splice(records.indexOf(getOwnRecord(records, request)), 1);
}

function registerEmployeeRoutes(fake) {
  const {people} = fake.state;

  fake.addRoute('GET /employees/:id', 'admin', request =>
    describeEmployee(fake, getOwnRecord(people, request)),
  );

  fake.addRoute('PUT /employees/:id', 'admin', request => {
    const person = getOwnRecord(people, request);
    const input = validateInput(employeeSchema, request.body);
    return describeEmployee(
      fake,
      Object.assign(person, input, {roles: normaliseRoles(input.roles)}),
    );
  });

  fake.addRoute('POST /employees/:id/deactivate', 'admin', request => {
    const person = getOwnRecord(people, request);
    assertAdminRemains(fake, person);
    return describeEmployee(fake, Object.assign(person, {active: false, faceStatus: 'none'}));
  });

  fake.addRoute('POST /employees/:id/reactivate', 'admin', request =>
    describeEmployee(fake, Object.assign(getOwnRecord(people, request), {active: true})),
  );
}

export function registerAdminRoutes(fake) {
  const {organisations, sites, invitations} = fake.state;
  registerEmployeeRoutes(fake);
  registerIntegrationRoutes(fake);
  registerPrivacyRoutes(fake);

  fake.addRoute('PUT /organisation', 'admin', ({actor, body}) =>
    Object.assign(
      getRecord(organisations, {id: actor.orgId}),
      validateInput(updateOrganisationSchema, body),
    ),
  );

  fake.addRoute('PUT /sites/:id', 'admin', request =>
    Object.assign(getOwnRecord(sites, request), validateInput(siteSchema, request.body)),
  );

  fake.addRoute('DELETE /sites/:id', 'admin', request => {
    deleteOwnRecord(sites, request);
    return {archived: false};
  });

  fake.addRoute('POST /invitations/:id/resend', 'admin', request => {
    const {orgId, ...invitation} = Object.assign(getOwnRecord(invitations, request), {
      sentAt: fake.clock.now(),
    });
    return invitation;
  });

  fake.addRoute('DELETE /invitations/:id', 'admin', request =>
    deleteOwnRecord(invitations, request),
  );
}
