import {useSearch} from '@portico/client/forms';
import {useTimeZoneOptions} from '@portico/client/organisation';
import {useDisclosure} from '../../hooks/useDisclosure.js';
import {PickerButton} from '../inputs/PickerButton.js';
import {OptionSearchList} from '../lists/OptionSearchList.js';
import {BottomSheet} from '../sheets/BottomSheet.js';

export function TimeZoneField({form, name, label, hint}) {
  const {value, error, onChange} = form.getField(name);
  const options = useTimeZoneOptions(value);
  const search = useSearch();
  const sheet = useDisclosure();
  const searchText = search.text.trim().toLowerCase();

  function selectOption(option) {
    onChange(option.value);
    sheet.close();
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        icon="earth"
        error={error}
        hint={hint}
        onPress={sheet.open}
      />
      <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={label} isScrollable={false}>
        <OptionSearchList
          search={search}
          options={options.filter(option => option.label.toLowerCase().includes(searchText))}
          onSelect={selectOption}
        />
      </BottomSheet>
    </>
  );
}
