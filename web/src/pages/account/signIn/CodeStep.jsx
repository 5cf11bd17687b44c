import {Button, Group, Stack, Text} from '@mantine/core';
import {useCodeEntry} from '@portico/client/auth';
import {SIGN_IN_CODE_LENGTH} from '@portico/domain/accounts';
import {useTranslation} from 'react-i18next';
import {CodeInput, IconDisc, TextLink} from '../../../components/index.js';
import {AccountLayout} from '../AccountLayout.jsx';

export function CodeStep({email, onChangeEmail}) {
  const {t} = useTranslation();
  const entry = useCodeEntry(email);

  function submitCode(event) {
    event.preventDefault();
    entry.verify();
  }

  return (
    <AccountLayout
      artwork={<IconDisc icon="email-fast-outline" size={64} />}
      title={t('auth.code.title')}
      message={entry.message}
    >
      <Stack component="form" onSubmit={submitCode}>
        <CodeInput
          autoFocus
          label={t('auth.code.label')}
          length={SIGN_IN_CODE_LENGTH}
          value={entry.code}
          error={entry.errorText}
          onChange={entry.setCode}
        />
        <Button type="submit" size="lg" disabled={!entry.isComplete} loading={entry.isVerifying}>
          {t('auth.code.submit')}
        </Button>
      </Stack>
      <Group justify="space-between" gap="lg">
        {entry.canResend ? (
          <TextLink onClick={entry.resend}>{entry.resendLabel}</TextLink>
        ) : (
          <Text c="dimmed">{entry.resendLabel}</Text>
        )}
        <TextLink onClick={onChangeEmail}>{t('auth.code.changeEmail')}</TextLink>
      </Group>
    </AccountLayout>
  );
}
