import {useTask} from '@portico/client/forms';
import {useErrorText} from '@portico/client/i18n';
import {ACTIVITY_PHOTO_SIDE_PIXELS} from '@portico/domain/activities';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components/index.js';
import {FieldFrame} from '../../components/inputs/FieldFrame.js';
import {openSystemSettings} from '../../services/permissions.js';
import {pickPhoto} from '../../services/pickPhoto.js';
import {ActivityPhoto} from './ActivityPhoto.js';

export function PhotoField({value: photo, onChange}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const [error, setError] = useState(null);

  async function choosePhoto(source) {
    setError(null);
    onChange(await pickPhoto(source, {maxSidePixels: ACTIVITY_PHOTO_SIDE_PIXELS}));
  }
  const picking = useTask(choosePhoto, {onError: setError});

  return (
    <>
      <FieldFrame
        label={t('activities.form.photo')}
        hint={t('activities.form.photoHint')}
        error={error && getErrorText(error)}
      >
        {photo ? (
          <>
            <ActivityPhoto uri={photo.uri} label={t('activities.form.chosenPhoto')} />
            <Button
              label={t('activities.form.removePhoto')}
              icon="trash-can-outline"
              variant="outlined"
              tone="danger"
              isCompact
              onPress={() => onChange(null)}
            />
          </>
        ) : (
          <ButtonRow>
            <Button
              label={t('activities.form.takePhoto')}
              icon="camera-outline"
              variant="outlined"
              isCompact
              onPress={() => picking.run('camera')}
            />
            <Button
              label={t('activities.form.choosePhoto')}
              icon="image-outline"
              variant="outlined"
              isCompact
              onPress={() => picking.run('library')}
            />
          </ButtonRow>
        )}
      </FieldFrame>
      {error?.code === 'PHOTO_ACCESS_DENIED' && (
        <Button
          label={t('common.openSettings')}
          variant="tonal"
          isCompact
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
