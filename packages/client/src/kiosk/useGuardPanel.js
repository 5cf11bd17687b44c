import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimeout} from '../timers/index.js';

// An unattended panel must not stay unlocked.
const PANEL_TIMEOUT_MS = 120_000;

/**
 * The panels behind the guard's PIN. `view` is null, 'pin', 'temperature', 'settings' or
 * 'pinChange'. A panel closes when the flow leaves the step in which it was opened.
 */
export function useGuardPanel(step) {
  const {t} = useTranslation();
  const [panel, setPanel] = useState(null);
  const close = () => setPanel(null);
  if (panel && panel.step !== step) close();
  useTimeout(panel, PANEL_TIMEOUT_MS, close);

  const view = panel && (panel.isUnlocked ? panel.name : 'pin');
  return {
    view,
    title: view && t(`kiosk.panels.${view}`),
    openSettings: () => setPanel({name: 'settings', step, isUnlocked: false}),
    openTemperatureEntry: () => setPanel({name: 'temperature', step, isUnlocked: false}),
    openPinChange: () => setPanel({...panel, name: 'pinChange'}),
    unlock: () => setPanel({...panel, isUnlocked: true}),
    close,
  };
}
