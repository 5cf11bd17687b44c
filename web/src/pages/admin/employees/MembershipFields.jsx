import {getRoleOptions} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {ChoiceField, EmployeeField, TextField} from '../../../components/index.js';

/** `employee` is the person being edited; an invitation has none. */
export function MembershipFields({form, employee}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="employeeNumber"
        autoComplete="off"
        label={t('employees.fields.employeeNumber')}
        placeholder={t('common.optional')}
      />
      <EmployeeField
        form={form}
        name="managerId"
        label={t('employees.fields.manager')}
        placeholder={t('common.optional')}
        selectedName={employee?.managerName}
        excludedIds={[employee?.id]}
      />
      <ChoiceField
        form={form}
        name="roles"
        isMultiple
        options={getRoleOptions()}
        label={t('employees.fields.roles')}
        hint={t('employees.fields.rolesHint')}
      />
    </>
  );
}
