import {useWebcamNotice} from '@portico/client/face';
import {Notice} from '../../components/index.js';
import {detectCameraType, getPreferredCameraLabel} from '../../services/camera/cameraDevices.js';

export function WebcamNotice() {
  const notice = useWebcamNotice({getLabel: getPreferredCameraLabel});
  if (!notice || detectCameraType() !== 'webcam') return null;

  const {request, ...content} = notice;
  const action = request && {
    label: request.label,
    loading: request.isRunning,
    onClick: () => request.run(),
  };
  return <Notice {...content} action={action} />;
}
