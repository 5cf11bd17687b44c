import {FileButton, Group, Input} from '@mantine/core';
import {useTask} from '@portico/client/forms';
import {useErrorText} from '@portico/client/i18n';
import {ACTIVITY_PHOTO_SIDE_PIXELS} from '@portico/domain/activities';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/index.js';
import {downscalePhoto} from '../../services/downscalePhoto.js';
import {PhotoPreview} from './PhotoPreview.jsx';

export function PhotoField({value: photo, onChange}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const [error, setError] = useState(null);

  async function choosePhoto(file) {
    setError(null);
    if (file) onChange(await downscalePhoto(file, ACTIVITY_PHOTO_SIDE_PIXELS));
  }
  const choosing = useTask(choosePhoto, {onError: setError});

  return (
    <Input.Wrapper
      labelElement="div"
      label={t('activities.form.photo')}
      description={t('activities.form.photoHint')}
      error={error && getErrorText(error)}
    >
      <Group gap="md" my="xs">
        {photo ? (
          <>
            <PhotoPreview photo={photo} />
            <ActionButton
              label={t('activities.form.removePhoto')}
              icon="trash-can-outline"
              variant="subtle"
              color="danger"
              onClick={() => onChange(null)}
            />
          </>
        ) : (
          <FileButton accept="image/*" onChange={choosing.run}>
            {buttonProps => (
              <ActionButton
                label={t('activities.form.choosePhoto')}
                icon="image-outline"
                variant="default"
                loading={choosing.isRunning}
                {...buttonProps}
              />
            )}
          </FileButton>
        )}
      </Group>
    </Input.Wrapper>
  );
}
