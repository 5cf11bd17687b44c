import {useCodeEntry} from '@portico/client/auth';
import {SIGN_IN_CODE_LENGTH} from '@portico/domain/accounts';
import {useTranslation} from 'react-i18next';
import {Button, CodeBoxes, PageIntro, Screen, StackHeader, Text} from '../../components/index.js';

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
      {entry.canResend ? (
        <Button
          label={entry.resendLabel}
          variant="tonal"
          icon="refresh"
          isCompact
          isLoading={entry.isResending}
          onPress={entry.resend}
        />
      ) : (
        <Text color="textSecondary" align="center">
          {entry.resendLabel}
        </Text>
      )}
      <Button
        label={t('auth.code.changeEmail')}
        variant="text"

        isCompact
        onPress={navigation.goBack}
      />
    </Screen>
  );
}
