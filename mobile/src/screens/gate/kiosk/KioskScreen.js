import {getFaceCaptureProps, useKiosk} from '@portico/client/kiosk';
import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {BrandMark, IconButton, Row, StatusChip} from '../../../components/index.js';
import {useOpenScreen} from '../../../navigation/useOpenScreen.js';
import {FaceCapture} from '../../face/capture/FaceCapture.js';
import {CheckingView} from './CheckingView.js';
import {GuardSheet} from './GuardSheet.js';
import {KioskFrame} from './KioskFrame.js';
import {KioskResult} from './KioskResult.js';
import {ProblemView} from './ProblemView.js';
import {ScanView} from './ScanView.js';
import {TemperatureView} from './TemperatureView.js';

const VIEWS = {
  checking: CheckingView,
  problem: ProblemView,
  scan: ScanView,
  temperature: TemperatureView,
};

export function KioskScreen() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const kiosk = useKiosk({onRevoked: () => openScreen('KioskPairing', {wasRevoked: true})});
  useKeepAwake();

  // Android's back button would leave the app without the PIN.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  if (kiosk.view === 'face') return <FaceCapture {...getFaceCaptureProps(kiosk.flow)} />;
  if (kiosk.view === 'result') return <KioskResult flow={kiosk.flow} />;

  const StepView = VIEWS[kiosk.view];
  const thermometerStatus = kiosk.thermometer.device && (
    <Row justify="center">
      <StatusChip {...kiosk.thermometer.chip} />
    </Row>
  );
  return (
    <>
      <KioskFrame
        leading={<BrandMark size={32} />}
        trailing={
          <IconButton
            icon="cog-outline"
            accessibilityLabel={t('kiosk.panels.settings')}
            onPress={kiosk.guardPanel.openSettings}
          />
        }
        footer={thermometerStatus}
      >
        <StepView kiosk={kiosk} />
      </KioskFrame>
      {kiosk.guardPanel.view && <GuardSheet kiosk={kiosk} />}
    </>
  );
}
