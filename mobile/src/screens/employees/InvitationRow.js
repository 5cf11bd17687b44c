import {useInvitationActions} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  BottomSheet,
  Button,
  ChipList,
  ConfirmationSheet,
  DetailRow,
  Icon,
  ListRow,
} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

export function InvitationRow({invitation}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {resending, revocation} = useInvitationActions();

  function resendInvitation() {
    sheet.close();
    resending.run(invitation);
  }

  function confirmRevocation() {
    sheet.close();
    revocation.open(invitation);
  }

  const actions = (
    <>
      <Button
        label={t('employees.invitation.resend')}
        icon="email-fast-outline"
        onPress={resendInvitation}
      />
      <Button
        label={t('employees.invitation.revoke')}
        variant="outlined"
        tone="danger"
        onPress={confirmRevocation}
      />
    </>
  );

  return (
    <>
      <ListRow
        leading={<Avatar name={invitation.name} />}
        title={invitation.name}
        subtitle={invitation.email}
        trailing={<Icon name="dots-horizontal" color="textSecondary" />}
        onPress={sheet.open}
      >
        <ChipList chips={invitation.roleChips} />
      </ListRow>
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={invitation.name}
        footer={actions}
      >
        <DetailRow
          icon="email-outline"
          label={t('employees.fields.email')}
          value={invitation.email}
        />
        <DetailRow
          icon="calendar-outline"
          label={t('employees.fields.sent')}
          value={invitation.sentText}
        />
      </BottomSheet>
      <ConfirmationSheet confirmation={revocation} />
    </>
  );
}
