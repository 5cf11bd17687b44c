import {resetEmployeeFace} from './enrolledFace.js';
import {transferVisitorEnrolment} from './enrolment.js';
import {describeFace} from './faceState.js';
import {jobs} from './jobs.js';
import {exportFaceData} from './ownFace.js';
import {routes} from './routes.js';

// There is no erasePersonalData hook: every face table cascades from the person's row.
export const facesFeature = {
  routes,
  jobs,
  describePerson: describeFace,
  onEmployeeJoined: transferVisitorEnrolment,
  onEmployeeDeactivated: resetEmployeeFace,
  exportPersonalData: exportFaceData,
};
