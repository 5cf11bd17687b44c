import {Button, Group, Stack} from '@mantine/core';
import {useInvitationResponse} from '@portico/client/account';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChipList,
  ConfirmDialog,
  DetailRow,
  IconDisc,
  Notice,
} from '../../../components/index.js';
import {AccountLayout} from '../AccountLayout.jsx';

export function InvitationPage() {
  const {t} = useTranslation();
  const {title, message, warning, roleChips, acceptance, refusal, postpone} =
    useInvitationResponse();
  return (
    <AccountLayout artwork={<IconDisc icon="domain" size={64} />} title={title} message={message}>
      <Card component="div">
        <DetailRow
          icon="account-outline"
          label={t('account.invitation.role')}
          value={<ChipList chips={roleChips} />}
        />
      </Card>
      {warning && <Notice tone="warning" message={warning} />}
      <Stack gap="md">
        <Button size="lg" loading={acceptance.isRunning} onClick={() => acceptance.run()}>
          {t('account.invitation.accept')}
        </Button>
        <Group grow>
          <Button variant="default" onClick={postpone}>
            {t('common.notNow')}
          </Button>
          <Button variant="default" c="danger" onClick={() => refusal.open()}>
            {t('account.invitation.decline')}
          </Button>
        </Group>
      </Stack>
      <ConfirmDialog confirmation={refusal} />
    </AccountLayout>
  );
}
