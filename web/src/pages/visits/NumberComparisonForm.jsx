import {useTranslation} from 'react-i18next';
import {Form, FormError, Notice, SubmitButton, TextField} from '../../components/index.js';

export function NumberComparisonForm({form, notice}) {
  const {t} = useTranslation();

  return (
    <Form form={form} gap="md">
      <TextField
        form={form}
        name="idNumber"
        label={t('govId.review.scanNumber')}
        hint={t('govId.review.scanNumberHint')}
        autoComplete="off"
        spellCheck={false}
      />
      {notice && <Notice {...notice} />}
      <FormError form={form} />
      <SubmitButton form={form} variant="light" label={t('govId.review.compare')} />
    </Form>
  );
}
