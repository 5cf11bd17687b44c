import {useCodeEntry} from '@portico/client/auth';
import {SIGN_IN_CODE_LENGTH} from '@portico/domain/accounts';
import {useTranslation} from 'react-i18next';
import {Button, CodeBoxes, PageIntro, Screen, StackHeader} from '../../components/index.js';

// Leaves room for the spaces in a pasted code, which useCodeEntry removes.
const MAX_PASTED_LENGTH = 32;

export function CodeScreen({navigation, route}) {
  const {t} = useTranslation();
  const entry = useCodeEntry(route.params.email);

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('auth.code.submit')}
          isDisabled={!entry.isComplete}
          isLoading={entry.isVerifying}
          onPress={entry.verify}
        />
      }
    >
      <PageIntro title={t('auth.code.title')} message={entry.message} />
      <CodeBoxes
        accessibilityLabel={t('auth.code.label')}
        length={SIGN_IN_CODE_LENGTH}
        maxLength={MAX_PASTED_LENGTH}
        value={entry.code}
        onChangeText={entry.setCode}
        error={entry.errorText}
        autoFocus
      />
      <Button
        label={entry.resendLabel}
        variant="text"
        icon="refresh"
        isCompact
        isDisabled={!entry.canResend}
        isLoading={entry.isResending}
        onPress={entry.resend}
      />
      <Button
        label={t('auth.code.changeEmail')}
        variant="text"
        tone="neutral"
        isCompact
        onPress={navigation.goBack}
      />
    </Screen>
  );
}
