import {Dialog} from '../../../components/index.js';
import {KioskSettings} from './KioskSettings.jsx';
import {PinChangeForm} from './PinChangeForm.jsx';
import {PinPad} from './PinPad.jsx';
import {TemperatureForm} from './TemperatureForm.jsx';

const PANELS = {
  pin: PinPad,
  pinChange: PinChangeForm,
  settings: KioskSettings,
  temperature: TemperatureForm,
};

export function GuardDialog({kiosk}) {
  const {view, title, close} = kiosk.guardPanel;
  if (!view) return null;
  const Panel = PANELS[view];
  return (
    <Dialog isOpen title={title} onClose={close}>
      <Panel kiosk={kiosk} />
    </Dialog>
  );
}
