import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/index.js';

/** Keeps a half-typed date until the field loses focus; the sheet accepts only complete ones. */
export function SheetDateField({value, onChange}) {
  const {t} = useTranslation();
  const [typedValue, setTypedValue] = useState(null);

  function changeDate(nextValue) {
    setTypedValue(nextValue);
    onChange(nextValue);
  }

  return (
    <DateField
      aria-label={t('common.date')}
      value={typedValue ?? value}
      onChange={changeDate}
      onBlur={() => setTypedValue(null)}
    />
  );
}
