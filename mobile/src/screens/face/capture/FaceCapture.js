import {useFaceCapture} from '@portico/client/capture';
import {useIsFocused} from '@react-navigation/native';
import {PermissionPrompt, Screen} from '../../../components/index.js';
import {useIsAppActive} from '../../../hooks/useIsAppActive.js';
import {usePermission} from '../../../hooks/usePermission.js';
import {deleteFrameFile} from '../../../services/faceCamera/frameFiles.js';
import {ThemeOverride} from '../../../theme/index.js';
import {CaptureFailure} from './CaptureFailure.js';
import {CaptureHeader} from './CaptureHeader.js';
import {CaptureStage} from './CaptureStage.js';
import {FaceCamera} from './FaceCamera.js';

/** The capture screen of enrolment, attendance and the gate. See `useFaceCapture` for `options`. */
export function FaceCapture({title, stepLabel, notice, onClose, ...options}) {
  const permission = usePermission('camera');
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const capture = useFaceCapture({
    ...options,
    isVisible: isAppActive && isFocused,
    hasPermission: permission.status === 'granted',
    deleteFrame: deleteFrameFile,
  });
  const header = <CaptureHeader title={title} stepLabel={stepLabel} onClose={onClose} />;

  if (capture.failure) {
    return (
      <CaptureFailure
        header={header}
        failure={capture.failure}
        onRetry={capture.retry}
        onClose={onClose}
      />
    );
  }
  if (permission.status === 'denied') {
    return (
      <Screen header={header}>
        <PermissionPrompt permission="camera" />
      </Screen>
    );
  }
  return (
    <ThemeOverride scheme="dark">
      <CaptureStage header={header} guidance={capture.guidance} notice={notice}>
        {capture.isCameraActive && (
          <FaceCamera
            ref={capture.cameraRef}
            onObservation={capture.reportObservation}
            onError={capture.reportCameraError}
          />
        )}
      </CaptureStage>
    </ThemeOverride>
  );
}
