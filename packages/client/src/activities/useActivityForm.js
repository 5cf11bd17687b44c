import {activityTextSchema} from '@portico/domain/activities';
import {resolveSite} from '@portico/domain/geofence';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {useIsOffline} from '../network/index.js';
import {useQueueSubmission} from '../offline/useQueueSubmission.js';
import {useServices} from '../services/index.js';
import {useSiteOptions} from '../sites/index.js';

/** `queueItemId` reopens an activity that the server refused. Saving it stamps it anew. */
export function useActivityForm(queueItemId) {
  const {t} = useTranslation();
  const {location} = useServices();
  const isOffline = useIsOffline();
  const {sites} = useSiteOptions();
  const {refusedItem, submit} = useQueueSubmission('activity', queueItemId);

  const form = useForm({
    schema: activityTextSchema,
    initialValues: {
      title: refusedItem?.values.title ?? '',
      note: refusedItem?.values.note ?? '',
      photo: refusedItem?.photo ?? null,
    },
    async onSubmit(texts) {
      const position = await location.getCurrentPosition();
      // The server would refuse a bad position only later, when the employee has moved on.
      if (isOffline && sites.length > 0) resolveSite(sites, position);
      return submit({values: {...texts, ...position}, photo: form.values.photo});
    },
    successMessage: ({isQueued}) =>
      isQueued ? t('offline.wasQueued') : t('activities.form.wasSaved'),
  });

  return {form, isLocationDenied: form.error?.code === 'LOCATION_DENIED'};
}
