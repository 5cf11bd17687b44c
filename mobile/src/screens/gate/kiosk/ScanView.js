import {useKioskDetails} from '@portico/client/kiosk';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Illustration, PermissionPrompt} from '../../../components/index.js';
import {usePermission} from '../../../hooks/usePermission.js';
import {KioskStage} from './KioskStage.js';
import {QrCamera} from './QrCamera.js';
import {useKioskLayout} from './useKioskLayout.js';
import {Viewfinder} from './Viewfinder.js';

export function ScanView({kiosk: {flow, isScanning}}) {
  const {t} = useTranslation();
  const {organisationName} = useKioskDetails();
  const {visualSize} = useKioskLayout();
  const permission = usePermission('camera');
  const [errorCode, setErrorCode] = useState(null);

  if (permission.status === 'denied') {
    return <PermissionPrompt permission="camera" message={t('kiosk.scan.cameraDenied')} />;
  }
  if (errorCode) {
    return (
      <KioskStage
        visual={<Illustration name="camera" width={visualSize} />}
        title={t('kiosk.scan.cameraFailed')}
        message={t(`errors.${errorCode}`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={() => setErrorCode(null)} />
      </KioskStage>
    );
  }
  return (
    <KioskStage
      checkName="card"
      title={t('kiosk.scan.title')}
      message={
        flow.isCardRepeated
          ? t('kiosk.scan.repeated')
          : t('kiosk.scan.message', {name: organisationName})
      }
      visual={
        <Viewfinder size={visualSize}>
          {isScanning && permission.status === 'granted' && (
            <QrCamera onFrame={flow.reportFrame} onError={setErrorCode} />
          )}
        </Viewfinder>
      }
    />
  );
}
