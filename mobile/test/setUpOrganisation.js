import {createOrganisation} from '../../test/factories/accounts.js';
import {createFakeServer} from '../../test/fakeServer/createFakeServer.js';
import {renderApp} from './renderApp.js';

/** Creates a fake server with one organisation. `options` are those of createOrganisation. */
export async function setUpOrganisation(options) {
  const server = createFakeServer();
  const organisation = await createOrganisation(server, {
    adminEmail: 'meera@northwind.test',
    ...options,
  });
  const {admin} = organisation;
  const renderAsAdmin = (screen, params) => renderApp({server, person: admin, screen, params});
  return {server, organisation, admin, renderAsAdmin};
}
