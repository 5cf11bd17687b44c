import {useGovIdForm} from '@portico/client/govIds';
import {useTranslation} from 'react-i18next';
import {
  ChoiceField,
  FormScreen,
  Icon,
  Notice,
  Row,
  Text,
  TextField,
} from '../../components/index.js';
import {IdScanField} from './IdScanField.js';
import {OnboardingProgress} from './OnboardingProgress.js';

export function GovIdForm({onSubmitted}) {
  const {t} = useTranslation();
  const {form, typeField, scanFields, warning, privacyText, submitLabel} = useGovIdForm();

  return (
    <FormScreen
      title={t('govId.title')}
      form={form}
      submitLabel={submitLabel}
      onClose={onSubmitted}
    >
      <OnboardingProgress step="id" />
      {warning && <Notice tone="warning" message={warning} />}
      <ChoiceField form={form} name="idType" {...typeField} />
      <TextField
        form={form}
        name="idNumber"
        label={t('govId.form.number')}
        hint={t('govId.form.numberHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {scanFields.map(({name, label}) => (
        <IdScanField key={name} label={label} field={form.getField(name)} />
      ))}
      <Row gap="sm" align="flex-start">
        <Icon name="shield-lock-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" isFlexible>
          {privacyText}
        </Text>
      </Row>
    </FormScreen>
  );
}
