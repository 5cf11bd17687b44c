import {
  DATASET_NAMES,
  EXPORT_FORMATS,
  exportQuerySchema,
  SITE_DATASET_NAMES,
} from '@portico/domain/integrations';
import {DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDownload} from '../api/index.js';
import {useForm} from '../forms/index.js';

const MIME_TYPES = {csv: 'text/csv', json: 'application/json'};
const DATASET_APPEARANCES = {
  attendance: {icon: 'clock-check-outline', tone: 'success'},
  leave: {icon: 'beach', tone: 'accent'},
  activities: {icon: 'clipboard-text-outline', tone: 'warning'},
  visits: {icon: 'badge-account-outline', tone: 'primary'},
  'gate-events': {icon: 'door-open', tone: 'danger'},
  employees: {icon: 'account-group-outline', tone: 'neutral'},
};
const PERIODS = {
  thisMonth: {unit: 'month', offset: 0},
  lastMonth: {unit: 'month', offset: -1},
  thisYear: {unit: 'year', offset: 0},
};

function getPeriodDates(periodName) {
  if (periodName === 'allTime') return {from: '', to: ''};
  const {unit, offset} = PERIODS[periodName];
  const start = moment().add(offset, unit).startOf(unit);
  return {from: start.format(DATE_FORMAT), to: start.endOf(unit).format(DATE_FORMAT)};
}

/** `form` has the fields from, to, siteId and format; `hasDates` and `hasSite` say which apply. */
export function useExportForm() {
  const {t} = useTranslation();
  const download = useDownload();
  const [dataset, setDataset] = useState('attendance');
  const hasDates = dataset !== 'employees';
  const hasSite = SITE_DATASET_NAMES.includes(dataset);

  const form = useForm({
    // A hidden field is neither validated nor sent.
    schema: exportQuerySchema.omit([
      ...(hasDates ? [] : ['from', 'to']),
      ...(hasSite ? [] : ['siteId']),
    ]),
    initialValues: {...getPeriodDates('thisMonth'), siteId: null, format: 'csv'},
    onSubmit(params) {
      const baseName = ['portico', dataset, params.from, params.to].filter(Boolean).join('_');
      return download({
        url: `/exports/${dataset}`,
        params,
        fileName: `${baseName}.${params.format}`,
        mimeType: MIME_TYPES[params.format],
      });
    },
    successMessage: t('dataExports.done'),
  });

  const periodNames = [...Object.keys(PERIODS), 'allTime'];
  const isCurrentPeriod = name => {
    const {from, to} = getPeriodDates(name);
    return from === form.values.from && to === form.values.to;
  };

  return {
    form,
    hasDates,
    hasSite,
    datasets: {
      options: DATASET_NAMES.map(value => ({
        value,
        ...DATASET_APPEARANCES[value],
        label: t(`dataExports.datasets.${value}.label`),
        description: t(`dataExports.datasets.${value}.description`),
      })),
      value: dataset,
      onChange: setDataset,
    },
    periods: {
      options: periodNames.map(value => ({value, label: t(`dataExports.periods.${value}`)})),
      value: periodNames.find(isCurrentPeriod) ?? null,
      onChange: periodName => form.setValues(getPeriodDates(periodName)),
    },
    formatOptions: EXPORT_FORMATS.map(value => ({value, label: value.toUpperCase()})),
    formatHint: t(`dataExports.formatHints.${form.values.format}`),
  };
}
