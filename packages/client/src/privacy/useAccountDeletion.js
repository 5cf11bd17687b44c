import {EMPLOYEE_DELETION_DELAY_DAYS, VISITOR_DELETION_DELAY_DAYS} from '@portico/domain/privacy';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {formatDate} from '../format/index.js';
import {useAction, useConfirmation} from '../forms/index.js';
import {endSession, useIsAdmin, usePerson} from '../session/index.js';
import {privacyApi} from './privacyApi.js';

/** "Delete my data". `pendingNotice` is set while a request waits to be carried out. */
export function useAccountDeletion() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const person = usePerson();
  const isAdmin = useIsAdmin();
  const [requestDeletion] = privacyApi.useRequestAccountDeletionMutation();
  const [cancelDeletion] = privacyApi.useCancelAccountDeletionMutation();

  function describeConsequences() {
    if (person.kind !== 'employee') {
      return t('privacy.deletion.visitorMessage', {days: VISITOR_DELETION_DELAY_DAYS});
    }
    const message = t('privacy.deletion.employeeMessage', {days: EMPLOYEE_DELETION_DELAY_DAYS});
    return isAdmin ? `${message} ${t('privacy.deletion.adminMessage')}` : message;
  }

  return {
    pendingNotice: person?.deletionRequest && {
      tone: 'warning',
      title: t('privacy.deletion.pendingTitle'),
      message: t('privacy.deletion.pendingMessage', {
        date: formatDate(person.deletionRequest.scheduledAt),
      }),
    },
    confirmation: useConfirmation({
      describe: () => ({
        title: t('privacy.deletion.confirmTitle'),
        message: describeConsequences(),
        confirmLabel: t('privacy.deletion.action'),
      }),
      async onConfirm() {
        const request = await requestDeletion().unwrap();
        if (request.status === 'done') dispatch(endSession());
        return request;
      },
      successMessage: ({status}) => (status === 'done' ? t('privacy.deletion.done') : null),
    }),
    cancellation: useAction(() => cancelDeletion().unwrap(), {
      successMessage: t('privacy.deletion.cancelled'),
    }),
  };
}
