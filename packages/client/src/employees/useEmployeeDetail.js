import {useTranslation} from 'react-i18next';
import {formatDate} from '../format/index.js';
import {useConfirmation} from '../forms/index.js';
import {useFaceReset} from '../security/index.js';
import {describeEmployee} from './describeEmployee.js';
import {employeesApi} from './employeesApi.js';

function listDetails({email, employeeNumber, managerName, joinedAt}, t) {
  return [
    {icon: 'email-outline', label: t('employees.fields.email'), value: email},
    {icon: 'pound', label: t('employees.fields.employeeNumber'), value: employeeNumber ?? '–'},
    {icon: 'account-tie-outline', label: t('employees.fields.manager'), value: managerName ?? '–'},
    {icon: 'calendar-outline', label: t('employees.fields.joined'), value: formatDate(joinedAt)},
  ];
}

/** `access` deactivates an active employee and reactivates a deactivated one. */
export function useEmployeeDetail(employeeId) {
  const {t} = useTranslation();
  const query = employeesApi.useGetEmployeeQuery(employeeId);
  const [deactivate] = employeesApi.useDeactivateEmployeeMutation();
  const [reactivate] = employeesApi.useReactivateEmployeeMutation();
  const faceReset = useFaceReset();
  const employee = query.currentData;
  const change = employee?.active ? 'deactivate' : 'reactivate';
  const names = {name: employee?.name};

  // The subject is the change that was asked for, even if another admin makes it first.
  const confirmation = useConfirmation({
    describe: () => ({
      title: t(`employees.${change}.title`, names),
      message: t(`employees.${change}.message`),
      confirmLabel: t(`employees.${change}.action`),
      isDestructive: change === 'deactivate',
    }),
    async onConfirm(requestedChange) {
      await (requestedChange === 'deactivate' ? deactivate : reactivate)(employee.id).unwrap();
      return requestedChange;
    },
    successMessage: requestedChange => t(`employees.${requestedChange}.done`, names),
  });

  return {
    query: {...query, data: employee},
    employee: employee && describeEmployee(employee),
    details: employee ? listDetails(employee, t) : [],
    attendanceRow: {
      icon: 'clock-check-outline',
      tone: 'success',
      title: t('navigation.screens.Attendance'),
      subtitle: t('employees.attendanceHint'),
    },
    /** Null while there is no face to reset. Opens `faceReset` with the employee. */
    faceResetRow:
      employee?.active && employee.faceStatus !== 'none'
        ? {
            icon: 'face-recognition',
            tone: 'warning',
            title: t('security.decisions.reset.label'),
            subtitle: t('employees.faceResetHint'),
          }
        : null,
    faceReset,
    access: {
      label: t(`employees.${change}.action`),
      summary: t(`employees.${change}.summary`),
      tone: employee?.active ? 'danger' : 'primary',
      icon: employee?.active ? 'account-off-outline' : 'account-check-outline',
      request: () => confirmation.open(change),
      confirmation,
    },
  };
}
