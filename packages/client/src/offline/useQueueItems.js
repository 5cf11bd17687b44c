import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {useConfirmation} from '../forms/index.js';
import {i18n, useErrorText} from '../i18n/index.js';
import {formatLeaveDates} from '../leave/formatLeave.js';
import {isWaiting, selectIsSyncing, selectQueueItems} from './offlineSlice.js';
import {removeQueueItem} from './queueThunks.js';
import {useSyncNow} from './useSyncNow.js';

function describeContent({kind, values, photo, createdAt}) {
  if (kind === 'leave') {
    return {
      icon: 'calendar-blank-outline',
      title: formatLeaveDates(values),
      subtitle: joinDetails(values.typeName, values.halfDay && i18n.t('leave.halfDay')),
      text: values.reason,
    };
  }
  return {
    icon: 'clipboard-text-outline',
    title: values.title,
    subtitle: joinDetails(
      formatRelativeDateTime(createdAt),
      photo && i18n.t('activities.form.photo'),
    ),
    text: values.note,
  };
}

/** The queue's items of one `kind` ('activity' or 'leave'), or of both. */
export function useQueueItems(kind) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const items = useSelector(selectQueueItems).filter(item => !kind || item.kind === kind);

  function describeItem(item) {
    const content = {...describeContent(item), id: item.id, kind: item.kind};
    if (isWaiting(item)) {
      const chip = {label: t('offline.waiting'), tone: 'primary', icon: 'cloud-upload-outline'};
      return {...content, tone: 'neutral', chip};
    }
    const refusalText = t('offline.refusedBecause', {reason: getErrorText(item.error)});
    return {...content, tone: 'danger', refusalText};
  }

  return {
    items: items.map(describeItem),
    hasWaitingItems: items.some(isWaiting),
    isSyncing: useSelector(selectIsSyncing),
    syncNow: useSyncNow(),
    discarding: useConfirmation({
      describe: ({title}) => ({
        title: t('offline.discardTitle', {title}),
        message: t('offline.discardMessage'),
        confirmLabel: t('offline.discard'),
      }),
      onConfirm: item => dispatch(removeQueueItem(item.id)),
    }),
  };
}
