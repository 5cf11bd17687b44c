import {formatDate, getToday} from '@portico/client/format';
import {DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/useDisclosure.js';
import {WheelPickerSheet} from '../sheets/WheelPickerSheet.js';
import {PickerButton} from './PickerButton.js';

function clampDate(date, minDate, maxDate) {
  if (minDate && date < minDate) return minDate;
  if (maxDate && date > maxDate) return maxDate;
  return date;
}

/** `value`, `minDate` and `maxDate` are YYYY-MM-DD strings. */
export function DateInput({label, value, onChange, minDate, maxDate, placeholder, error, hint}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <PickerButton
        label={label}
        valueText={value && formatDate(value)}
        placeholder={placeholder ?? t('common.select')}
        icon="calendar-blank-outline"
        error={error}
        hint={hint}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <WheelPickerSheet
          mode="date"
          title={label}
          initialDate={moment(clampDate(value || getToday(), minDate, maxDate)).toDate()}
          minimumDate={minDate ? moment(minDate).toDate() : undefined}
          maximumDate={maxDate ? moment(maxDate).endOf('day').toDate() : undefined}
          onConfirm={date => onChange(moment(date).format(DATE_FORMAT))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
