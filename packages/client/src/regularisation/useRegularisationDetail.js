import {useTranslation} from 'react-i18next';
import {formatLongDate} from '../format/index.js';
import {useConfirmation} from '../forms/index.js';
import {regularisationApi} from './regularisationApi.js';

export function useRegularisationDetail(requestId) {
  const {t} = useTranslation();
  const query = regularisationApi.useGetRegularisationQuery(requestId);
  const [cancelRegularisation] = regularisationApi.useCancelRegularisationMutation();
  const cancellation = useConfirmation({
    describe: request => ({
      title: t('regularisation.cancel.title'),
      message: t('regularisation.cancel.message', {date: formatLongDate(request.date)}),
      confirmLabel: t('regularisation.cancel.action'),
      cancelLabel: t('regularisation.cancel.keep'),
    }),
    onConfirm: request => cancelRegularisation(request.id).unwrap(),
    successMessage: t('regularisation.cancel.done'),
  });
  return {
    query: {...query, data: query.currentData},
    canCancel: query.currentData?.status === 'pending',
    cancellation,
  };
}
