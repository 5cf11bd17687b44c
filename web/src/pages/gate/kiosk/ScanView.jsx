import {useKioskDetails, VIEWFINDER_PATH} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {ActionButton, Illustration} from '../../../components/index.js';
import {KioskStage} from './KioskStage.jsx';
import classes from './ScanView.module.css';
import {useQrScanner} from './useQrScanner.js';

export function ScanView({kiosk: {flow, isScanning}}) {
  const {t} = useTranslation();
  const {organisationName} = useKioskDetails();
  const {videoRef, errorCode, restart} = useQrScanner({
    isActive: isScanning,
    onFrame: flow.reportFrame,
  });

  if (errorCode) {
    return (
      <KioskStage
        visual={<Illustration name="camera" />}
        title={t('kiosk.scan.cameraFailed')}
        message={t(`errors.${errorCode}`)}
      >
        <ActionButton size="lg" icon="refresh" label={t('common.retry')} onClick={restart} />
      </KioskStage>
    );
  }
  const viewfinder = (
    <div className={classes.viewfinder}>
      <video ref={videoRef} aria-label={t('kiosk.scan.camera')} autoPlay muted playsInline />
      <svg viewBox="0 0 100 100" aria-hidden="true">
        <path d={VIEWFINDER_PATH} />
      </svg>
    </div>
  );
  const message = flow.isCardRepeated
    ? t('kiosk.scan.repeated')
    : t('kiosk.scan.message', {name: organisationName});
  return (
    <KioskStage
      checkName="card"
      visual={viewfinder}
      title={t('kiosk.scan.title')}
      message={message}
    />
  );
}
