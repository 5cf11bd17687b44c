import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/useDisclosure.js';
import {WheelPickerSheet} from '../sheets/WheelPickerSheet.js';
import {PickerButton} from './PickerButton.js';

const TIME_FORMAT = 'HH:mm';
const DEFAULT_TIME = '09:00';

/** `value` is an HH:mm string. */
export function TimeInput({label, value, onChange, error, hint}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <PickerButton
        label={label}
        valueText={value}
        placeholder={t('common.select')}
        icon="clock-outline"
        error={error}
        hint={hint}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <WheelPickerSheet
          mode="time"
          title={label}
          initialDate={moment(value || DEFAULT_TIME, TIME_FORMAT).toDate()}
          onConfirm={date => onChange(moment(date).format(TIME_FORMAT))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
