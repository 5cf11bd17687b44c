import {EmployeeDetailScreen} from './EmployeeDetailScreen.js';
import {EmployeeFormScreen} from './EmployeeFormScreen.js';
import {EmployeeImportScreen} from './EmployeeImportScreen.js';
import {EmployeesScreen} from './EmployeesScreen.js';
import {InvitationFormScreen} from './InvitationFormScreen.js';

const audiences = ['admin'];

export const employeesScreens = [
  {name: 'Employees', component: EmployeesScreen, audiences, path: 'admin/employees'},
  {name: 'EmployeeDetail', component: EmployeeDetailScreen, audiences, path: 'admin/employees/:id'},
  {name: 'EmployeeForm', component: EmployeeFormScreen, audiences},
  {name: 'EmployeeImport', component: EmployeeImportScreen, audiences},
  {name: 'InvitationForm', component: InvitationFormScreen, audiences},
];
