import {employeeSchema} from '@portico/domain/organisations';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {employeesApi} from './employeesApi.js';

export function useEmployeeForm({id, name, roles, employeeNumber, managerId}) {
  const {t} = useTranslation();
  const [updateEmployee] = employeesApi.useUpdateEmployeeMutation();
  return useForm({
    schema: employeeSchema,
    initialValues: {name, roles, employeeNumber: employeeNumber ?? '', managerId},
    enableReinitialize: true,
    errorFields: {
      EMPLOYEE_NUMBER_TAKEN: 'employeeNumber',
      LAST_ADMIN: 'roles',
      MANAGER_CYCLE: 'managerId',
    },
    onSubmit: values => updateEmployee({...values, id}).unwrap(),
    successMessage: t('common.saved'),
  });
}
