import {kioskSetupSchema} from '@portico/domain/gate';
import {useDispatch, useSelector} from 'react-redux';
import {useForm} from '../forms/index.js';
import {useServices} from '../services/index.js';
import {selectDeviceId, startKioskSession} from '../session/index.js';
import {createGuardPin} from './guardPin.js';
import {kioskApi} from './kioskApi.js';

export function useKioskPairingForm() {
  const dispatch = useDispatch();
  const {device} = useServices();
  const storedDeviceId = useSelector(selectDeviceId);
  const [pairKiosk] = kioskApi.usePairKioskMutation();

  async function pairDevice({pairingCode, pin}) {
    // A browser has no device identity, so it sends its stored random id.
    const deviceId = (await device.getUniqueId?.()) ?? storedDeviceId;
    const {token, kiosk} = await pairKiosk({pairingCode, deviceId}).unwrap();
    await dispatch(startKioskSession({...kiosk, token, guardPin: createGuardPin(pin)}));
  }

  return useForm({
    schema: kioskSetupSchema,
    initialValues: {pairingCode: '', pin: '', pinConfirmation: ''},
    errorFields: {PAIRING_CODE_INVALID: 'pairingCode'},
    onSubmit: pairDevice,
  });
}
