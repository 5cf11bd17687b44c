import {Button} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {FullScreenPage, Notice} from '../../../components/index.js';
import {OutcomeView} from '../OutcomeView.jsx';
import {WebcamNotice} from '../WebcamNotice.jsx';

// Another camera can resolve these.
const CAMERA_CODES = ['CAMERA_BUSY', 'CAMERA_FAILED', 'FACE_TIMEOUT'];
// The strict threshold of an unknown webcam can cause these.
const LIVENESS_CODES = ['SPOOF_DETECTED', 'POOR_QUALITY'];

export function CaptureFailure({title, failure, cameraPicker, onRetry, onClose}) {
  const {t} = useTranslation();
  const action = failure.canRetry
    ? {children: t('common.retry'), onClick: onRetry}
    : {children: t('common.back'), onClick: onClose};

  return (
    <FullScreenPage
      title={title}
      onClose={onClose}
      footer={action.onClick && <Button size="lg" {...action} />}
      isCentred
    >
      <OutcomeView outcome={failure}>
        {failure.notice && <Notice {...failure.notice} />}
      </OutcomeView>
      {LIVENESS_CODES.includes(failure.code) && <WebcamNotice />}
      {CAMERA_CODES.includes(failure.code) && cameraPicker}
    </FullScreenPage>
  );
}
