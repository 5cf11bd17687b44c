import {i18n} from '../i18n/index.js';
import {describeProblem} from './describeProblem.js';
import {CHECK_NAMES} from './describeProgress.js';

export function getFaceCaptureProps({error, reportCapture, reset}) {
  return {
    title: i18n.t('kiosk.face.title'),
    stepLabel: i18n.t('kiosk.face.step', {
      step: CHECK_NAMES.indexOf('face') + 1,
      total: CHECK_NAMES.length,
    }),
    notice: error && describeProblem(error).message,
    onCapture: reportCapture,
    onClose: reset,
    onTimeout: reset,
  };
}
