import {useKioskSettings} from '@portico/client/kiosk';
import {BottomSheet, ConfirmationSheet} from '../../../components/index.js';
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

/** Mount it only while a guard panel is open. */
export function GuardSheet({kiosk}) {
  const {view, title, close} = kiosk.guardPanel;
  const settings = useKioskSettings();
  const Panel = PANELS[view];

  // Siblings, because iOS dismisses only the inner of two nested modals that unmount together.
  return (
    <>
      <BottomSheet isOpen={!settings.exit.isOpen} title={title} onClose={close}>
        <Panel kiosk={kiosk} settings={settings} />
      </BottomSheet>
      <ConfirmationSheet confirmation={settings.exit} />
    </>
  );
}
