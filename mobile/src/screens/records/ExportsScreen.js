import {useExportForm} from '@portico/client/dataExports';
import {useTranslation} from 'react-i18next';
import {
  ChoiceField,
  DateField,
  FieldFrame,
  FieldRow,
  FilterChips,
  FormErrorSummary,
  Notice,
  Screen,
  SiteField,
  StackHeader,
  SubmitButton,
} from '../../components/index.js';
import {DatasetPicker} from './DatasetPicker.js';

export function ExportsScreen() {
  const {t} = useTranslation();
  const {form, hasDates, hasSite, datasets, periods, formatOptions, formatHint} = useExportForm();
  const selectedDataset = datasets.options.find(option => option.value === datasets.value);

  const footer = (
    <>
      <FormErrorSummary form={form} />
      <SubmitButton form={form} label={t('dataExports.submit')} icon="export-variant" />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('navigation.screens.Exports')} />} footer={footer}>
      <FieldFrame label={t('dataExports.dataset')} hint={selectedDataset.description}>
        <DatasetPicker {...datasets} />
      </FieldFrame>
      {hasDates && (
        <>
          <FieldFrame label={t('dataExports.period')}>
            <FilterChips {...periods} />
          </FieldFrame>
          <FieldRow>
            <DateField form={form} name="from" label={t('common.from')} />
            <DateField form={form} name="to" label={t('common.to')} />
          </FieldRow>
        </>
      )}
      {hasSite && (
        <SiteField
          form={form}
          name="siteId"
          label={t('common.site')}
          emptyLabel={t('common.allSites')}
        />
      )}
      <ChoiceField
        form={form}
        name="format"
        label={t('dataExports.format')}
        hint={formatHint}
        options={formatOptions}
      />
      <Notice icon="shield-check-outline" message={t('dataExports.privacyNote')} />
    </Screen>
  );
}
