import {Stack, Text} from '@mantine/core';
import {ORGANISATION_CODE_LENGTH} from '@portico/domain/organisations';
import {useTranslation} from 'react-i18next';
import {Card, CodeInput, Form, Illustration, SubmitButton} from '../../components/index.js';

export function OrganisationCodeForm({lookup: {form, errorText}}) {
  const {t} = useTranslation();

  return (
    <Card>
      <Form form={form} w="100%" maw="24rem" mx="auto" pb={{xs: 'xl'}}>
        <Stack gap="xs" align="center" ta="center">
          <Illustration name="organisation" width={168} />
          <Text component="h2" variant="title">
            {t('visits.booking.codeTitle')}
          </Text>
          <Text c="dimmed">{t('visits.booking.codeMessage')}</Text>
        </Stack>
        <CodeInput
          label={t('visits.booking.code')}
          length={ORGANISATION_CODE_LENGTH}
          value={form.values.code}
          error={errorText}
          onChange={code =>
            form.setValue('code', code.trim().toUpperCase().slice(0, ORGANISATION_CODE_LENGTH))
          }
          autoFocus
          inputMode="text"
          autoCapitalize="characters"
          autoComplete="off"
        />
        <SubmitButton form={form} size="lg" label={t('common.continue')} />
      </Form>
    </Card>
  );
}
