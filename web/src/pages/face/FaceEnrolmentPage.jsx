import {useFaceEnrolment} from '@portico/client/face';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {FullScreenPage, Notice, StepProgress} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {detectCameraType} from '../../services/camera/cameraDevices.js';
import {ActionButtons} from './ActionButtons.jsx';
import {FaceCapture} from './capture/FaceCapture.jsx';
import {EnrolmentIntro} from './EnrolmentIntro.jsx';
import {OutcomeView} from './OutcomeView.jsx';
import {PointList} from './PointList.jsx';

export function FaceEnrolmentPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {isPreparing, content, progress, warning, actions, captureProps} = useFaceEnrolment({
    cameraType: detectCameraType(),
    onFinish: screenName => navigate(getPath(screenName), {replace: true}),
  });

  if (captureProps) return <FaceCapture {...captureProps} />;

  return (
    <FullScreenPage
      title={t('face.title')}
      closeTo="/"
      footer={<ActionButtons actions={actions} size="lg" />}
      width={isPreparing ? 560 : 480}
      isCentred
    >
      {progress && <StepProgress {...progress} />}
      {isPreparing ? <EnrolmentIntro content={content} /> : <OutcomeView outcome={content} />}
      {warning && <Notice tone="warning" message={warning} />}
      {content.points && <PointList points={content.points} />}
    </FullScreenPage>
  );
}
