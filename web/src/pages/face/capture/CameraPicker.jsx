import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, SelectField} from '../../../components/index.js';
import {listCameras} from '../../../services/camera/cameraDevices.js';

/** Renders nothing unless there is a choice. */
export function CameraPicker({deviceId, onChange}) {
  const {t} = useTranslation();
  const [cameras, setCameras] = useState([]);

  // deviceId is a dependency because browsers list cameras only after one has been opened.
  useEffect(() => {
    const refreshCameras = () => listCameras().then(setCameras);
    refreshCameras();
    navigator.mediaDevices?.addEventListener('devicechange', refreshCameras);
    return () => navigator.mediaDevices?.removeEventListener('devicechange', refreshCameras);
  }, [deviceId]);

  if (cameras.length < 2) return null;
  return (
    <SelectField
      aria-label={t('face.capture.camera')}
      placeholder={t('face.capture.chooseCamera')}
      leftSection={<Icon name="webcam" />}
      options={cameras.map((camera, index) => ({
        value: camera.deviceId,
        label: camera.label || t('face.capture.cameraNumber', {number: index + 1}),
      }))}
      value={deviceId}
      onChange={onChange}
      w="18rem"
      maw="100%"
      mx="auto"
    />
  );
}
