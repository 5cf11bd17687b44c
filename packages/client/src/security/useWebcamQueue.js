import {WEBCAM_STATUSES} from '@portico/domain/face';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {securityApi} from './securityApi.js';
import {useDecisionQueue} from './useDecisionQueue.js';

const WEBCAM_DECISIONS = {
  pending: ['refuseWebcam', 'allowWebcam'],
  allowed: ['refuseWebcam'],
  refused: ['allowWebcam'],
};

function describeWebcam(t, {label, status, requestedAt}) {
  return {
    subtitle: joinDetails(
      label ?? t('security.unnamedWebcam'),
      formatRelativeDateTime(requestedAt),
    ),
    decisions: WEBCAM_DECISIONS[status],
  };
}

export function useWebcamQueue() {
  const {t} = useTranslation();
  const [status, setStatus] = useState('pending');
  const options = WEBCAM_STATUSES.map(value => ({
    value,
    label: t(`security.webcamStatuses.${value}`),
  }));
  const queue = useDecisionQueue({
    tab: 'webcams',
    endpoint: securityApi.endpoints.listWebcams,
    params: {status},
    describeItem: describeWebcam,
  });
  return {...queue, filter: {options, value: status, onChange: setStatus}};
}
