export {getRoleOptions} from './describeEmployee.js';
export {useEmployeeDetail} from './useEmployeeDetail.js';
export {useEmployeeDirectory} from './useEmployeeDirectory.js';
export {useEmployeeForm} from './useEmployeeForm.js';
export {useEmployeeImport} from './useEmployeeImport.js';
export {useEmployeeOptions} from './useEmployeeOptions.js';
export {useInvitationActions} from './useInvitationActions.js';
export {useInvitationForm} from './useInvitationForm.js';
