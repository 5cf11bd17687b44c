import {useTranslation} from 'react-i18next';
import {useAction, useConfirmation} from '../forms/index.js';
import {employeesApi} from './employeesApi.js';

export function useInvitationActions() {
  const {t} = useTranslation();
  const [resendInvitation] = employeesApi.useResendInvitationMutation();
  const [revokeInvitation] = employeesApi.useRevokeInvitationMutation();
  return {
    resending: useAction(invitation => resendInvitation(invitation.id).unwrap(), {
      successMessage: ({email}) => t('employees.invitation.sent', {email}),
    }),
    revocation: useConfirmation({
      describe: ({name}) => ({
        title: t('employees.invitation.revokeTitle'),
        message: t('employees.invitation.revokeMessage', {name}),
        confirmLabel: t('employees.invitation.revoke'),
      }),
      onConfirm: invitation => revokeInvitation(invitation.id).unwrap(),
      successMessage: t('employees.invitation.revoked'),
    }),
  };
}
