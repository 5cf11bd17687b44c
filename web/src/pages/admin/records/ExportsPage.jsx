import {useExportForm} from '@portico/client/dataExports';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  DateField,
  FieldRow,
  Form,
  FormError,
  Notice,
  Page,
  SiteField,
  SubmitButton,
} from '../../../components/index.js';
import {DatasetPicker} from './DatasetPicker.jsx';

export function ExportsPage() {
  const {t} = useTranslation();
  const {form, datasets, periods, hasDates, hasSite, formatOptions, formatHint} = useExportForm();
  return (
    <Page title={t('navigation.screens.Exports')} subtitle={t('dataExports.subtitle')}>
      <Form form={form}>
        <Card title={t('dataExports.dataset')}>
          <DatasetPicker label={t('dataExports.dataset')} {...datasets} />
        </Card>
        <Card title={t('dataExports.options')} gap="lg">
          {hasDates && (
            <>
              <ChoiceField label={t('dataExports.period')} {...periods} />
              <FieldRow>
                <DateField form={form} name="from" label={t('common.from')} />
                <DateField form={form} name="to" label={t('common.to')} />
                {hasSite && (
                  <SiteField
                    form={form}
                    name="siteId"
                    label={t('common.site')}
                    emptyLabel={t('common.allSites')}
                  />
                )}
              </FieldRow>
            </>
          )}
          <ChoiceField
            form={form}
            name="format"
            options={formatOptions}
            label={t('dataExports.format')}
            hint={formatHint}
          />
          <FormError form={form} />
          <SubmitButton
            form={form}
            icon="tray-arrow-down"
            ml={{xs: 'auto'}}
            label={t('dataExports.submit')}
          />
        </Card>
      </Form>
      <Notice icon="shield-check-outline" message={t('dataExports.privacyNote')} />
    </Page>
  );
}
