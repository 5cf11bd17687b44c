import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/useDisclosure.js';
import {Button} from '../buttons/Button.js';
import {PickerButton} from '../inputs/PickerButton.js';
import {EmployeePickerSheet} from '../sheets/EmployeePickerSheet.js';

/** The field's value is an employee id or null. `selectedName` names the initial value. */
export function EmployeeField({form, name, label, placeholder, selectedName, excludedIds}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const [pickedName, setPickedName] = useState(selectedName);
  const {value, error, onChange} = form.getField(name);

  function selectEmployee(employee) {
    setPickedName(employee.name);
    onChange(employee.id);
  }

  function clearSelection() {
    onChange(null);
    sheet.close();
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value && pickedName}
        placeholder={placeholder ?? t('common.select')}
        icon="account-search-outline"
        error={error}

        onPress={sheet.open}
      />
      <EmployeePickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={selectEmployee}
        title={label}
        excludedIds={excludedIds}
        header={
          value && (
            <Button
              label={t('mobile.clearSelection')}
              variant="tonal"
              icon="close"
              isCompact
              onPress={clearSelection}
            />
          )
        }
      />
    </>
  );
}
