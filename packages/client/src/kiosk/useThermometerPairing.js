import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useTask} from '../forms/index.js';
import {useErrorText} from '../i18n/index.js';
import {useServices} from '../services/index.js';
import {updateKioskSession} from './updateKioskSession.js';

/**
 * `thermometer.findDevices()` resolves to `[{id, name}]`. Where `thermometer.hasOwnChooser`, as in
 * a browser, the guard has already picked the one device that it returns.
 */
export function useThermometerPairing() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const {thermometer} = useServices();
  const [devices, setDevices] = useState([]);
  const [notice, setNotice] = useState(null);

  function pairDevice(device) {
    setDevices([]);
    dispatch(updateKioskSession({thermometer: device}));
  }

  async function findDevices() {
    setNotice(null);
    const foundDevices = (await thermometer.findDevices()).map(({id, name}) => ({
      id,
      name: name || t('kiosk.thermometer.title'),
    }));
    if (foundDevices.length === 0)
      setNotice({tone: 'warning', message: t('kiosk.thermometer.noneFound')});
    if (thermometer.hasOwnChooser && foundDevices.length > 0) pairDevice(foundDevices[0]);
    else setDevices(foundDevices);
  }

  function showError(error) {
    setNotice({
      tone: 'danger',
      message: getErrorText(error),
      isDenied: error.code === 'BLUETOOTH_DENIED',
    });
  }

  return {
    devices,
    notice,
    search: useTask(findDevices, {onError: showError}),
    pairDevice,
    forgetDevice: () => pairDevice(null),
  };
}
