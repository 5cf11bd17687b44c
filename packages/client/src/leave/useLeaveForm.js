import {getRequestableYears, getYear, leaveRequestSchema} from '@portico/domain/leave';
import {useTranslation} from 'react-i18next';
import {getToday} from '../format/index.js';
import {useForm} from '../forms/index.js';
import {useQueueSubmission} from '../offline/useQueueSubmission.js';
import {leaveApi} from './leaveApi.js';
import {useLeavePreview} from './useLeavePreview.js';

export function useCurrentBalancesQuery() {
  return leaveApi.useGetLeaveBalancesQuery(getYear(getToday()));
}

/** `date` preselects one day. `queueItemId` reopens a draft that the server refused. */
export function useLeaveForm({balances, date = '', queueItemId}) {
  const {t} = useTranslation();
  const {refusedItem, submit} = useQueueSubmission('leave', queueItemId);
  const typeOptions = balances
    .filter(balance => !balance.isArchived)
    .map(({typeId, name}) => ({value: typeId, label: name}));
  const findTypeOption = typeId => typeOptions.find(option => option.value === typeId);
  const draft = refusedItem?.values ?? {from: date, to: date, halfDay: false};
  const years = getRequestableYears(getToday());

  const form = useForm({
    schema: leaveRequestSchema,
    initialValues: {
      ...draft,
      typeId: (findTypeOption(draft.typeId) ?? typeOptions[0])?.value,
      reason: draft.reason ?? '',
    },
    errorFields: {LEAVE_TYPE_ARCHIVED: 'typeId'},
    onSubmit: values =>
      submit({values: {...values, typeName: findTypeOption(values.typeId)?.label}}),
    successMessage: ({isQueued}) => (isQueued ? t('offline.wasQueued') : t('leave.form.wasSent')),
  });

  // The end follows the start until it has been set to a later day.
  function changeFrom(from) {
    const hasOwnEnd = form.values.to !== form.values.from && form.values.to > from;
    form.setValues({from, to: hasOwnEnd ? form.values.to : from});
  }

  return {
    form,
    typeOptions,
    minDate: `${years.min}-01-01`,
    maxDate: `${years.max}-12-31`,
    changeFrom,
    preview: useLeavePreview(form.values),
  };
}
