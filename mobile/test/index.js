export {createFakeServer} from '../../test/fakeServer/createFakeServer.js';
export * from './deviceActions.js';
export {deviceState} from './deviceState.js';
export {getCurrentScreenName, renderApp, TEST_SERVER_URL} from './renderApp.js';
export * from './userActions.js';
export {setUpOrganisation} from './setUpOrganisation.js';
