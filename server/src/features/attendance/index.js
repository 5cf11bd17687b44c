import {jobs} from './jobs.js';
import {erasePersonalData, exportPersonalData} from './personalData.js';
import {routes} from './routes.js';

export const attendanceFeature = {routes, jobs, exportPersonalData, erasePersonalData};
