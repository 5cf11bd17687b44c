import {useTranslation} from 'react-i18next';
import {useAction} from '../forms/index.js';
import {faceApi} from './faceApi.js';

/** The button with which an employee asks the admins to let them enrol again. */
export function useResetRequest() {
  const {t} = useTranslation();
  const [requestReset] = faceApi.useRequestFaceResetMutation();
  return {...useAction(() => requestReset().unwrap()), label: t('face.requestReset')};
}
