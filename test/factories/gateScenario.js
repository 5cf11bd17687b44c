import {createEmployee, createOrganisation} from './accounts.js';
import {createPairedKiosk} from './gate.js';
import {createApprovedVisit, createVisitor} from './visits.js';

/** A paired kiosk, and Daniel Okafor's approved visit to Arjun Rao that starts in 20 minutes. */
export async function createGateScenario(server, organisationOptions) {
  const organisation = await createOrganisation(server, organisationOptions);
  const host = await createEmployee(server, organisation, {name: 'Arjun Rao'});
  const visitor = await createVisitor(server, {name: 'Daniel Okafor', company: 'Brightline Ltd'});
  const visit = await createApprovedVisit(server, organisation, {visitor, host});
  const kiosk = await createPairedKiosk(server, organisation);
  return {organisation, admin: organisation.admin, host, visitor, visit, kiosk};
}
