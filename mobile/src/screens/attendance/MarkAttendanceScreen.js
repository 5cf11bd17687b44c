import {useMarkAttendance} from '@portico/client/attendance';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';
import {CaptureHeader} from '../face/capture/CaptureHeader.js';
import {FaceCapture} from '../face/capture/FaceCapture.js';
import {LocatingView} from './LocatingView.js';
import {MarkRefusal} from './MarkRefusal.js';
import {MarkResult} from './MarkResult.js';
import {ShiftChoice} from './ShiftChoice.js';

export function MarkAttendanceScreen() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {step, choice, refusal, result, captureProps, choosePunchType, retry} = useMarkAttendance();
  const title = t('attendance.mark.title');
  const openHome = () => openScreen('Home');
  const header = <CaptureHeader title={title} onClose={openHome} />;

  if (step === 'capturing')
    return <FaceCapture title={title} onClose={openHome} {...captureProps} />;
  if (step === 'done') return <MarkResult result={result} onClose={openHome} />;
  if (step === 'refused') {
    return <MarkRefusal header={header} refusal={refusal} onRetry={retry} onClose={openHome} />;
  }
  return (
    <Screen header={header} isCentred>
      {step === 'choosing' ? (
        <ShiftChoice choice={choice} onChoose={choosePunchType} />
      ) : (
        <LocatingView />
      )}
    </Screen>
  );
}
