import {useActivityForm} from '@portico/client/activities';
import {MAX_ACTIVITY_NOTE_LENGTH} from '@portico/domain/activities';
import {useTranslation} from 'react-i18next';
import {FormDialog, Notice, TextAreaField, TextField} from '../../components/index.js';
import {OfflineFormNotice} from '../offline/OfflineFormNotice.jsx';
import {PhotoField} from './PhotoField.jsx';

export function ActivityFormDialog({queueItemId, onClose}) {
  const {t} = useTranslation();
  const {form} = useActivityForm(queueItemId);
  return (
    <FormDialog
      isOpen
      onClose={onClose}
      title={t('activities.add')}
      form={form}
      submitLabel={t('activities.form.submit')}
      size="32rem"
    >
      <OfflineFormNotice />
      <TextField
        form={form}
        name="title"
        label={t('activities.form.title')}
        placeholder={t('activities.form.titlePlaceholder')}
        data-autofocus
      />
      <TextAreaField
        form={form}
        name="note"
        label={t('activities.form.note')}
        hint={t('common.optional')}
        maxLength={MAX_ACTIVITY_NOTE_LENGTH}
      />
      <PhotoField {...form.getField('photo')} />
      <Notice tone="neutral" icon="map-marker-outline" message={t('activities.form.stampNotice')} />
    </FormDialog>
  );
}
