import {BottomSheet} from '../../../components/index.js';
import {KioskSettings} from './KioskSettings.js';
import {PinChangeForm} from './PinChangeForm.js';
import {PinPad} from './PinPad.js';
import {TemperatureForm} from './TemperatureForm.js';

const PANELS = {
  pin: PinPad,
  pinChange: PinChangeForm,
  settings: KioskSettings,
  temperature: TemperatureForm,
};

export function GuardSheet({kiosk}) {
  const {view, title, close} = kiosk.guardPanel;
  if (!view) return null;
  const Panel = PANELS[view];
  return (
    <BottomSheet isOpen title={title} onClose={close}>
      <Panel kiosk={kiosk} />
    </BottomSheet>
  );
}
