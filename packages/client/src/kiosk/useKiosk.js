import {KIOSK_HEARTBEAT_SECONDS} from '@portico/domain/gate';
import {addListener} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useIsOffline} from '../network/index.js';
import {sessionEnded} from '../session/index.js';
import {useTimeout} from '../timers/index.js';
import {kioskApi} from './kioskApi.js';
import {useGuardPanel} from './useGuardPanel.js';
import {useKioskFlow} from './useKioskFlow.js';
import {useThermometer} from './useThermometer.js';

const OFFLINE_HEARTBEAT_SECONDS = 5;
const INACTIVITY_TIMEOUT_MS = 60_000;
const VIEWS_BY_STEP = {checkingCard: 'checking', checkingEntry: 'checking', error: 'problem'};

/**
 * The whole kiosk. `view` is 'scan', 'checking', 'face', 'temperature', 'result' or 'problem'.
 * `onRevoked` is called when the server refuses the kiosk's token.
 */
export function useKiosk({onRevoked}) {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const flow = useKioskFlow();
  const guardPanel = useGuardPanel(flow.step);
  // A reading that the guard takes in the settings, to try the thermometer.
  const [testTempC, setTestTempC] = useState(null);
  const areSettingsOpen = guardPanel.view === 'settings';
  const thermometer = useThermometer(areSettingsOpen ? setTestTempC : flow.reportReading);
  if (!areSettingsOpen && testTempC !== null) setTestTempC(null);

  const heartbeatSeconds = isOffline ? OFFLINE_HEARTBEAT_SECONDS : KIOSK_HEARTBEAT_SECONDS;
  kioskApi.endpoints.getOwnKiosk.useQuerySubscription(undefined, {
    pollingInterval: 1000 * heartbeatSeconds,
  });

  const isIdle = flow.step === 'scan';
  useTimeout(!isIdle && !guardPanel.view && flow.step, INACTIVITY_TIMEOUT_MS, flow.reset);

  const handleSessionEnd = useEffectEvent(({payload}) => payload.isExpired && onRevoked());
  useEffect(
    () => dispatch(addListener({actionCreator: sessionEnded, effect: handleSessionEnd})),
    [dispatch],
  );

  return {
    view: isIdle && isOffline ? 'problem' : (VIEWS_BY_STEP[flow.step] ?? flow.step),
    isScanning: isIdle && !guardPanel.view,
    flow,
    guardPanel,
    thermometer: {...thermometer, testTempC},
  };
}
