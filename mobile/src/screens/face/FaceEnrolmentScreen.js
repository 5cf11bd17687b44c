import {useFaceEnrolment} from '@portico/client/face';
import {useTranslation} from 'react-i18next';
import {Notice, PageIntro, Screen, StepProgress} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';
import {ActionButtons} from './ActionButtons.js';
import {CaptureHeader} from './capture/CaptureHeader.js';
import {FaceCapture} from './capture/FaceCapture.js';
import {OutcomeView} from './OutcomeView.js';
import {PointList} from './PointList.js';

export function FaceEnrolmentScreen({navigation}) {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {step, isPreparing, content, progress, warning, actions, captureProps} = useFaceEnrolment({
    cameraType: 'phone',
    onFinish(screenName) {
      navigation.goBack();
      openScreen(screenName);
    },
  });

  if (captureProps) return <FaceCapture {...captureProps} />;

  const points = content.points && <PointList points={content.points} />;
  // The key resets the scroll position for each step.
  return (
    <Screen
      key={step}
      header={<CaptureHeader title={t('face.title')} onClose={navigation.goBack} />}
      footer={<ActionButtons actions={actions} />}
    >
      {progress && <StepProgress {...progress} />}
      {isPreparing ? (
        <>
          <PageIntro
            illustration={content.illustration}
            title={content.title}
            message={content.message}
          />
          {warning && <Notice tone="warning" message={warning} />}
          {points}
        </>
      ) : (
        <OutcomeView outcome={content}>{points}</OutcomeView>
      )}
    </Screen>
  );
}
