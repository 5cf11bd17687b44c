import {getRoleOptions} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {ChoiceField, EmployeeField, TextField} from '../../components/index.js';

/** The fields that an invitation and an existing `employee` have in common. */
export function MembershipFields({form, employee}) {
  const {t} = useTranslation();
  return (
    <>
      <ChoiceField
        form={form}
        name="roles"
        label={t('employees.fields.roles')}
        hint={t('employees.fields.rolesHint')}
        options={getRoleOptions()}
        isMultiple
      />
      <TextField
        form={form}
        name="employeeNumber"
        label={t('employees.fields.employeeNumber')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <EmployeeField
        form={form}
        name="managerId"
        label={t('employees.fields.manager')}
        placeholder={t('common.optional')}
        selectedName={employee?.managerName}
        excludedIds={employee && [employee.id]}
      />
    </>
  );
}
