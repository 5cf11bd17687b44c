import {EMPLOYEE_DELETION_DELAY_DAYS} from '@portico/domain/privacy';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatDate} from '../format/index.js';
import {useConfirmation} from '../forms/index.js';
import {privacyApi} from './privacyApi.js';

function describeRequest(request, t) {
  const isOpen = request.status === 'open';
  const date = formatDate(isOpen ? request.scheduledAt : request.completedAt);
  return {
    ...request,
    isOpen,
    title: request.personName ?? t('common.deletedPerson'),
    requestedText: formatDate(request.requestedAt),
    chip: isOpen
      ? {label: t('privacy.requests.dueOn', {date}), tone: 'warning', icon: 'clock-outline'}
      : {label: t('privacy.requests.deletedOn', {date}), tone: 'success', icon: 'check'},
  };
}

export function useDeletionRequests() {
  const {t} = useTranslation();
  const [confirmRequest] = privacyApi.useConfirmDeletionRequestMutation();
  const list = usePagedList(privacyApi.endpoints.listDeletionRequests, undefined, {
    mapItem: request => describeRequest(request, t),
  });

  return {
    explanation: t('privacy.requests.explanation', {days: EMPLOYEE_DELETION_DELAY_DAYS}),
    list,
    hasOpenRequests: list.items.some(request => request.isOpen),
    confirmation: useConfirmation({
      describe: ({title}) => ({
        title: t('privacy.requests.confirmTitle', {name: title}),
        message: t('privacy.requests.confirmMessage'),
        confirmLabel: t('privacy.requests.deleteNow'),
      }),
      onConfirm: request => confirmRequest(request.id).unwrap(),
      successMessage: t('privacy.requests.done'),
    }),
  };
}
