import {useEmployeeForm} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {FormScreen, TextField} from '../../components/index.js';
import {MembershipFields} from './MembershipFields.js';

export function EmployeeFormScreen({route}) {
  const {t} = useTranslation();
  const {employee} = route.params;
  const form = useEmployeeForm(employee);

  return (
    <FormScreen title={t('employees.edit')} form={form} submitLabel={t('common.save')}>
      <TextField
        form={form}
        name="name"
        label={t('employees.fields.name')}
        autoCapitalize="words"
      />
      <MembershipFields form={form} employee={employee} />
    </FormScreen>
  );
}
