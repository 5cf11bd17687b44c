import {useInvitationResponse} from '@portico/client/account';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  ChipList,
  ConfirmationSheet,
  Notice,
  PageIntro,
  Row,
  Screen,
  Text,
} from '../../components/index.js';
import {OnboardingHeader} from './OnboardingHeader.js';

export function InvitationScreen() {
  const {t} = useTranslation();
  const {title, message, warning, roleChips, acceptance, refusal, postpone} =
    useInvitationResponse();

  const footer = (
    <>
      <Button
        label={t('account.invitation.accept')}
        isLoading={acceptance.isRunning}
        onPress={acceptance.run}
      />
      <ButtonRow>
        <Button
          label={t('account.invitation.decline')}
          variant="text"
          tone="danger"
          isCompact
          onPress={refusal.open}
        />
        <Button label={t('common.notNow')} variant="text" isCompact onPress={postpone} />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<OnboardingHeader />} footer={footer} isCentred>
      <PageIntro illustration="organisation" title={title} message={message} />
      <Card>
        <Row justify="space-between">
          <Text variant="label">{t('account.invitation.role')}</Text>
          <ChipList chips={roleChips} justify="flex-end" />
        </Row>
      </Card>
      {warning && <Notice tone="warning" message={warning} />}
      <ConfirmationSheet confirmation={refusal} />
    </Screen>
  );
}
