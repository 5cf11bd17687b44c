import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  CopyField,
  DiscardGuard,
  FormErrorSummary,
  Notice,
  PageIntro,
  Screen,
  StackHeader,
  SubmitButton,
  Text,
} from '../../components/index.js';

/** A form whose reply holds a secret, which replaces the form once it arrives. */
export function SecretFormScreen({title, description, form, secret, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (secret) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={navigation.goBack} />} isCentred>
        <PageIntro illustration="security" title={secret.title} message={secret.message} />
        <Card>
          <CopyField label={secret.label} value={secret.value} />
          <Notice tone="warning" message={t('integrations.secretWarning')} />
        </Card>
      </Screen>
    );
  }

  const footer = (
    <>
      <FormErrorSummary form={form} />
      <SubmitButton form={form} label={title} />
    </>
  );

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <Text color="textSecondary">{description}</Text>
      {children}
      <DiscardGuard form={form} />
    </Screen>
  );
}
