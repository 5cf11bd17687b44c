import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {formatTemperature} from '../format/index.js';
import {useTask} from '../forms/index.js';
import {i18n, useErrorText} from '../i18n/index.js';
import {useServices} from '../services/index.js';
import {updateKioskSession} from './updateKioskSession.js';

function getHint({device, testTempC}) {
  if (!device) return i18n.t('kiosk.thermometer.unpairedHint');
  if (testTempC === null) return i18n.t('kiosk.thermometer.testHint');
  return i18n.t('kiosk.thermometer.testReading', {temperature: formatTemperature(testTempC)});
}

/**
 * `connection` is the `thermometer` of useKiosk.
 * `thermometer.findDevices()` resolves to `[{id, name}]`. Where `thermometer.hasOwnChooser`, as in
 * a browser, the guard has already picked the one device that it returns.
 */
export function useThermometerPairing(connection) {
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
    summary: {
      icon: 'thermometer',
      tone: 'primary',
      title: connection.device?.name ?? t('kiosk.thermometer.title'),
      subtitle: getHint(connection),
      chip: connection.chip,
    },
    devices,
    notice,
    search: useTask(findDevices, {onError: showError}),
    pairDevice,
    forgetDevice: () => pairDevice(null),
  };
}
