import {useInvitationForm} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {FormDialog, TextField} from '../../../components/index.js';
import {MembershipFields} from './MembershipFields.jsx';

export function InvitationDialog({isOpen, onClose, onInvited}) {
  const {t} = useTranslation();
  const form = useInvitationForm({onInvited});
  return (
    <FormDialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('employees.invite')}
      form={form}
      submitLabel={t('employees.invitation.submit')}
    >
      <TextField
        form={form}
        name="name"
        data-autofocus
        autoComplete="off"
        label={t('employees.fields.name')}
      />
      <TextField
        form={form}
        name="email"
        type="email"
        autoComplete="off"
        label={t('employees.fields.email')}
      />
      <MembershipFields form={form} />
    </FormDialog>
  );
}
