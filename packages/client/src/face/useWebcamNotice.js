import {MAX_WEBCAM_LABEL_LENGTH} from '@portico/domain/face';
import {useTranslation} from 'react-i18next';
import {useAction} from '../forms/index.js';
import {usePerson} from '../session/index.js';
import {faceApi} from './faceApi.js';

const DEVICE_TONES = {
  unknown: 'primary',
  pending: 'warning',
  allowed: 'success',
  refused: 'neutral',
};

/**
 * Tells an employee how this device's webcam is treated and lets them ask an admin to allow it.
 * Returns null on the device that they enrolled with. `getLabel` resolves with the camera's name.
 */
export function useWebcamNotice({getLabel}) {
  const {t} = useTranslation();
  const person = usePerson();
  const isEnrolledEmployee = person?.kind === 'employee' && person.faceStatus === 'enrolled';
  const {currentData} = faceApi.useGetOwnFaceQuery(undefined, {skip: !isEnrolledEmployee});
  const [requestWebcam] = faceApi.useRequestWebcamMutation();
  const request = useAction(async () => {
    const label = (await getLabel())?.slice(0, MAX_WEBCAM_LABEL_LENGTH);
    await requestWebcam({label}).unwrap();
  });

  const status = currentData?.deviceStatus;
  if (!(status in DEVICE_TONES)) return null;
  return {
    tone: DEVICE_TONES[status],
    icon: 'webcam',
    title: t(`face.webcam.${status}.title`),
    message: t(`face.webcam.${status}.message`),
    request: status === 'unknown' ? {...request, label: t('face.webcam.request')} : null,
  };
}
