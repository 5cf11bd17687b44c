import {useMarkAttendance} from '@portico/client/attendance';
import {useTranslation} from 'react-i18next';
import {useOpenScreen} from '../../../routing/useOpenScreen.js';
import {FaceCapture} from '../../face/capture/FaceCapture.jsx';
import {LocatingView} from './LocatingView.jsx';
import {MarkLayout} from './MarkLayout.jsx';
import {MarkRefusal} from './MarkRefusal.jsx';
import {MarkResult} from './MarkResult.jsx';
import {ShiftChoice} from './ShiftChoice.jsx';

export function MarkAttendancePage() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {step, choice, refusal, result, captureProps, choosePunchType, retry} = useMarkAttendance();

  if (step === 'capturing') {
    return (
      <FaceCapture
        title={t('attendance.mark.title')}
        onClose={() => openScreen('Home')}
        {...captureProps}
      />
    );
  }
  if (step === 'done') return <MarkResult result={result} />;
  if (step === 'refused') return <MarkRefusal refusal={refusal} onRetry={retry} />;
  return (
    <MarkLayout>
      {step === 'choosing' ? (
        <ShiftChoice choice={choice} onChoose={choosePunchType} />
      ) : (
        <LocatingView />
      )}
    </MarkLayout>
  );
}
