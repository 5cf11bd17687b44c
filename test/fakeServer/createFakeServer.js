import {createFakeIdVerifier} from '../../dev/standIns/fakeIdVerifier.js';
import {createFixtureFaceEngine} from '../../dev/standIns/fixtureFaceEngine.js';
import {createApiClient} from '../support/apiClient.js';
import {createTestClock} from '../support/testClock.js';
import {registerAccountRoutes} from './accountRoutes.js';
import {registerActivityRoutes} from './activityRoutes.js';
import {registerAdminRoutes} from './adminRoutes.js';
import {registerApprovalRoutes} from './approvalRoutes.js';
import {registerAttendanceRoutes} from './attendanceRoutes.js';
import {createAxiosAdapter} from './axiosAdapter.js';
import {registerFaceRoutes} from './faceRoutes.js';
import {registerGateRoutes} from './gateRoutes.js';
import {registerLeaveRoutes} from './leaveRoutes.js';
import {registerNotificationRoutes} from './notificationRoutes.js';
import {registerOrganisationRoutes} from './organisationRoutes.js';
import {createRouter} from './router.js';
import {createSocketHub} from './socketHub.js';
import {registerVisitRoutes} from './visitRoutes.js';

/** An in-memory server for the phone's tests. test/contract holds it to the real one. */
export function createFakeServer() {
  const state = {callersByToken: new Map()};
  const router = createRouter(state.callersByToken);
  let idCount = 0;
  const fake = {
    ...router,
    ...createSocketHub(state.callersByToken),
    state,
    clock: createTestClock(),
    faceEngine: createFixtureFaceEngine(),
    idVerifier: createFakeIdVerifier(),
    /** Lists of functions, named as the real server's feature hooks. */
    hooks: {describePerson: [], describeSetup: [], onOrganisationCreated: []},
    createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    createClient: token => createApiClient(router.sendRequest, token),
    readSignInCode: email => state.signInCodes.get(email)?.code,
    httpAdapter: createAxiosAdapter(router.sendRequest),
  };

  registerAccountRoutes(fake);
  registerOrganisationRoutes(fake);
  registerNotificationRoutes(fake);
  registerAdminRoutes(fake);
  registerFaceRoutes(fake);
  registerApprovalRoutes(fake);
  registerLeaveRoutes(fake);
  registerAttendanceRoutes(fake);
  registerActivityRoutes(fake);
  registerVisitRoutes(fake);
  registerGateRoutes(fake);
  return fake;
}
