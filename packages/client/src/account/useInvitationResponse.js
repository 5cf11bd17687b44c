import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {describeRoles} from '../employees/describeEmployee.js';
import {useAction, useConfirmation} from '../forms/index.js';
import {usePerson} from '../session/index.js';
import {invitationsPostponed} from '../session/sessionSlice.js';
import {accountApi} from './accountApi.js';

/** The person's first open invitation, or null. Declining it shows the next. */
export function useInvitationResponse() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const person = usePerson();
  const [acceptInvitation] = accountApi.useAcceptInvitationMutation();
  const [declineInvitation] = accountApi.useDeclineInvitationMutation();
  const invitation = person?.invitations[0];
  const names = {organisationName: invitation?.organisationName, email: person?.email};

  const acceptance = useAction(() => acceptInvitation(invitation.id).unwrap());
  const refusal = useConfirmation({
    describe: () => ({
      title: t('account.invitation.declineTitle'),
      message: t('account.invitation.declineMessage', names),
      confirmLabel: t('account.invitation.decline'),
    }),
    onConfirm: () => declineInvitation(invitation.id).unwrap(),
  });

  if (!invitation) return null;
  return {
    title: t('account.invitation.title', names),
    message: t('account.invitation.message', names),
    warning: person.kind === 'visitor' ? t('account.invitation.visitorWarning') : null,
    roleChips: describeRoles(invitation.roles),
    acceptance,
    refusal,
    postpone: () => dispatch(invitationsPostponed()),
  };
}
