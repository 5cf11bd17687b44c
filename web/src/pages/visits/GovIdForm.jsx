import {Group, SimpleGrid, Text} from '@mantine/core';
import {useGovIdForm} from '@portico/client/govIds';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  Form,
  FormError,
  Icon,
  Notice,
  SubmitButton,
  TextField,
} from '../../components/index.js';
import {IdScanField} from './IdScanField.jsx';

export function GovIdForm({onSubmitted}) {
  const {t} = useTranslation();
  const {form, typeField, scanFields, warning, privacyText, submitLabel} = useGovIdForm();

  return (
    <Card>
      <Form form={form} isGuarded onSuccess={onSubmitted}>
        <Text c="dimmed">{t('govId.form.message')}</Text>
        {warning && <Notice tone="warning" message={warning} />}
        <ChoiceField form={form} name="idType" {...typeField} />
        <TextField
          form={form}
          name="idNumber"
          label={t('govId.form.number')}
          hint={t('govId.form.numberHint')}
          autoCapitalize="characters"
          autoComplete="off"
          spellCheck={false}
        />
        <SimpleGrid cols={{base: 1, sm: scanFields.length}}>
          {scanFields.map(({name, label}) => (
            <IdScanField key={name} label={label} field={form.getField(name)} />
          ))}
        </SimpleGrid>
        <Group gap="sm" wrap="nowrap" align="start" c="dimmed">
          <Icon name="shield-lock-outline" size={18} />
          <Text variant="caption">{privacyText}</Text>
        </Group>
        <FormError form={form} />
        <SubmitButton form={form} size="lg" label={submitLabel} />
      </Form>
    </Card>
  );
}
