import {useInvitationForm} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {FormScreen, TextField} from '../../components/index.js';
import {MembershipFields} from './MembershipFields.js';

export function InvitationFormScreen({navigation}) {
  const {t} = useTranslation();
  const form = useInvitationForm();

  return (
    <FormScreen
      title={t('employees.invite')}
      form={form}
      submitLabel={t('employees.invitation.submit')}
      onClose={() => navigation.popTo('Employees', {tab: 'invited'})}
    >
      <TextField
        form={form}
        name="name"
        label={t('employees.fields.name')}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="email"
        label={t('employees.fields.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MembershipFields form={form} />
    </FormScreen>
  );
}
