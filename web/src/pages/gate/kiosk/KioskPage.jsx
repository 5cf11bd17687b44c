import {getFaceCaptureProps, useKiosk} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {IconButton, Logo, StatusChip} from '../../../components/index.js';
import {useOpenScreen} from '../../../routing/useOpenScreen.js';
import {FaceCapture} from '../../face/capture/FaceCapture.jsx';
import {CheckingView} from './CheckingView.jsx';
import {GuardDialog} from './GuardDialog.jsx';
import {KioskFrame} from './KioskFrame.jsx';
import {KioskResult} from './KioskResult.jsx';
import {ProblemView} from './ProblemView.jsx';
import {ScanView} from './ScanView.jsx';
import {TemperatureView} from './TemperatureView.jsx';
import {useWakeLock} from './useWakeLock.js';

const VIEWS = {
  checking: CheckingView,
  problem: ProblemView,
  scan: ScanView,
  temperature: TemperatureView,
};

export function KioskPage() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const kiosk = useKiosk({onRevoked: () => openScreen('KioskPairing', {wasRevoked: true})});
  useWakeLock();

  if (kiosk.view === 'face') return <FaceCapture {...getFaceCaptureProps(kiosk.flow)} />;
  if (kiosk.view === 'result') return <KioskResult flow={kiosk.flow} />;

  const StepView = VIEWS[kiosk.view];
  return (
    <KioskFrame
      leading={<Logo size={32} />}
      trailing={
        <IconButton
          icon="cog-outline"
          label={t('kiosk.panels.settings')}
          onClick={kiosk.guardPanel.openSettings}
        />
      }
      footer={kiosk.thermometer.device && <StatusChip {...kiosk.thermometer.chip} />}
    >
      <StepView kiosk={kiosk} />
      <GuardDialog kiosk={kiosk} />
    </KioskFrame>
  );
}
