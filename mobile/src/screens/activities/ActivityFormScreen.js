import {useActivityForm} from '@portico/client/activities';
import {useTranslation} from 'react-i18next';
import {FormScreen, Notice, TextField} from '../../components/index.js';
import {openSystemSettings} from '../../services/permissions.js';
import {OfflineFormNotice} from '../offline/OfflineFormNotice.js';
import {PhotoField} from './PhotoField.js';

export function ActivityFormScreen({route}) {
  const {t} = useTranslation();
  const {form, isLocationDenied} = useActivityForm(route.params?.queueItemId);
  const settingsAction = {label: t('common.openSettings'), onPress: openSystemSettings};

  return (
    <FormScreen
      title={t('activities.add')}
      form={form}
      submitLabel={t('activities.form.submit')}
      errorAction={isLocationDenied && settingsAction}
    >
      <OfflineFormNotice />
      <TextField
        form={form}
        name="title"
        label={t('activities.form.title')}
        placeholder={t('activities.form.titlePlaceholder')}
      />
      <TextField
        form={form}
        name="note"
        label={t('activities.form.note')}
        hint={t('common.optional')}
        multiline
      />
      <PhotoField {...form.getField('photo')} />
      <Notice tone="neutral" icon="map-marker-outline" message={t('activities.form.stampNotice')} />
    </FormScreen>
  );
}
