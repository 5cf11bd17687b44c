import {parseThermometerPayload} from '@portico/domain/gate';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServices} from '../services/index.js';
import {selectKioskSession} from '../session/index.js';
import {maintainConnection} from './maintainConnection.js';

const STATUS_APPEARANCES = {
  unpaired: {tone: 'neutral', icon: 'thermometer-off'},
  connecting: {tone: 'warning', icon: 'bluetooth-transfer'},
  connected: {tone: 'success', icon: 'bluetooth-connect'},
  denied: {tone: 'danger', icon: 'bluetooth-off'},
  off: {tone: 'danger', icon: 'bluetooth-off'},
  unsupported: {tone: 'neutral', icon: 'bluetooth-off'},
  forgotten: {tone: 'warning', icon: 'bluetooth-settings'},
};

/** Stays connected to the paired thermometer, if any, and calls `onReading(tempC)`. */
export function useThermometer(onReading) {
  const {t} = useTranslation();
  const {thermometer} = useServices();
  const device = useSelector(state => selectKioskSession(state)?.thermometer);
  const [connectionStatus, setConnectionStatus] = useState('connecting');

  const handlePayload = useEffectEvent(bytes => {
    const tempC = parseThermometerPayload(bytes);
    if (tempC !== null) onReading(tempC);
  });

  useEffect(() => {
    if (!device) return undefined;
    return maintainConnection(thermometer, device.id, {
      onStatus: setConnectionStatus,
      onPayload: handlePayload,
    });
  }, [thermometer, device]);

  const status = device ? connectionStatus : 'unpaired';
  return {
    device,
    status,
    canSendReading: ['connecting', 'connected'].includes(status),
    chip: {...STATUS_APPEARANCES[status], label: t(`kiosk.thermometer.statuses.${status}`)},
  };
}
