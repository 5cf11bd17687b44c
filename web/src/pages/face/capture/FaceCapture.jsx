import {Text} from '@mantine/core';
import {useDocumentVisibility} from '@mantine/hooks';
import {useFaceCapture} from '@portico/client/capture';
import {useState} from 'react';
import {FullScreenPage} from '../../../components/index.js';
import {
  readPreferredCameraId,
  writePreferredCameraId,
} from '../../../services/camera/cameraDevices.js';
import {CameraPicker} from './CameraPicker.jsx';
import {CaptureFailure} from './CaptureFailure.jsx';
import {CaptureStage} from './CaptureStage.jsx';
import {FaceCamera} from './FaceCamera.jsx';

const STAGE_WIDTH = 1040;

/** The capture page of enrolment, attendance and the gate. See `useFaceCapture` for `options`. */
export function FaceCapture({title, stepLabel, notice, onClose, ...options}) {
  const capture = useFaceCapture({...options, isVisible: useDocumentVisibility() === 'visible'});
  const [preferredCameraId, setPreferredCameraId] = useState(readPreferredCameraId);
  const [openCameraId, setOpenCameraId] = useState(preferredCameraId);

  function selectCamera(deviceId) {
    writePreferredCameraId(deviceId);
    setPreferredCameraId(deviceId);
    setOpenCameraId(deviceId);
    capture.retry();
  }

  const cameraPicker = <CameraPicker deviceId={openCameraId} onChange={selectCamera} />;

  if (capture.failure) {
    return (
      <CaptureFailure
        title={title}
        failure={capture.failure}
        cameraPicker={cameraPicker}
        onRetry={capture.retry}
        onClose={onClose}
      />
    );
  }
  return (
    <FullScreenPage
      title={title}
      onClose={onClose}
      trailing={
        stepLabel && (
          <Text variant="caption" c="dimmed">
            {stepLabel}
          </Text>
        )
      }
      variant="dark"
      width={STAGE_WIDTH}
    >
      <CaptureStage guidance={capture.guidance} notice={notice}>
        {capture.isCameraActive && (
          <FaceCamera
            ref={capture.cameraRef}
            deviceId={preferredCameraId}
            onOpen={setOpenCameraId}
            onObservation={capture.reportObservation}
            onError={capture.reportCameraError}
          />
        )}
      </CaptureStage>
      {cameraPicker}
    </FullScreenPage>
  );
}
