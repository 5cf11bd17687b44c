import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DatePicker from 'react-native-date-picker';
import {useTheme} from '../../theme/index.js';
import {Button} from '../buttons/Button.js';
import {Column} from '../layout/Column.js';
import {BottomSheet} from './BottomSheet.js';

// Both have the day-first dates and 24-hour clock that the rest of the app shows.
const PICKER_LOCALES = {en: 'en-GB', es: 'es-ES'};

/** Mount it only while it is open: `initialDate` is read once. */
export function WheelPickerSheet({title, initialDate, onConfirm, onClose, ...pickerProps}) {
  const {t, i18n} = useTranslation();
  const {scheme} = useTheme();
  const [date, setDate] = useState(initialDate);

  function confirmDate() {
    onConfirm(date);
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={title}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}
    >
      <Column align="center">
        <DatePicker
          date={date}
          onDateChange={setDate}
          theme={scheme}
          locale={PICKER_LOCALES[i18n.language]}
          is24hourSource="locale"
          testID="wheel-picker"
          {...pickerProps}
        />
      </Column>
    </BottomSheet>
  );
}
