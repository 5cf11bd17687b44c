import {mergeAreas} from '../mergeAreas.js';
import {account} from './account.js';
import {activities} from './activities.js';
import {approvals} from './approvals.js';
import {attendance} from './attendance.js';
import {audit} from './audit.js';
import {auth} from './auth.js';
import {common} from './common.js';
import {dataExports} from './dataExports.js';
import {employeeImport} from './employeeImport.js';
import {employees} from './employees.js';
import {face} from './face.js';
import {gate} from './gate.js';
import {govId} from './govId.js';
import {integrations} from './integrations.js';
import {kiosk} from './kiosk.js';
import {leave} from './leave.js';
import {mobile} from './mobile.js';
import {navigation} from './navigation.js';
import {notifications} from './notifications.js';
import {offline} from './offline.js';
import {organisation} from './organisation.js';
import {overview} from './overview.js';
import {privacy} from './privacy.js';
import {regularisation} from './regularisation.js';
import {security} from './security.js';
import {settings} from './settings.js';
import {sites} from './sites.js';
import {visits} from './visits.js';

export const translations = mergeAreas({
  account,
  activities,
  approvals,
  attendance,
  audit,
  auth,
  common,
  dataExports,
  employeeImport,
  employees,
  face,
  gate,
  govId,
  integrations,
  kiosk,
  leave,
  mobile,
  navigation,
  notifications,
  offline,
  organisation,
  overview,
  privacy,
  regularisation,
  security,
  settings,
  sites,
  visits,
});
