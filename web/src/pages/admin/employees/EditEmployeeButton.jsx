import {useDisclosure} from '@mantine/hooks';
import {useEmployeeForm} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {ActionButton, FormDialog, TextField} from '../../../components/index.js';
import {MembershipFields} from './MembershipFields.jsx';

export function EditEmployeeButton({employee}) {
  const {t} = useTranslation();
  const [isOpen, dialog] = useDisclosure();
  const form = useEmployeeForm(employee);
  return (
    <>
      <ActionButton icon="pencil-outline" label={t('employees.edit')} onClick={dialog.open} />
      <FormDialog
        isOpen={isOpen}
        onClose={dialog.close}
        title={t('employees.edit')}
        form={form}
        submitLabel={t('common.save')}
      >
        <TextField
          form={form}
          name="name"
          data-autofocus
          autoComplete="off"
          label={t('employees.fields.name')}
        />
        <MembershipFields form={form} employee={employee} />
      </FormDialog>
    </>
  );
}
