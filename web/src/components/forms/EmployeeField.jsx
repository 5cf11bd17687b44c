import {useEmployeeOptions} from '@portico/client/employees';
import {useSearch} from '@portico/client/forms';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PersonLabel} from '../display/PersonLabel.jsx';
import {bindField} from './bindField.js';
import {SelectField} from './SelectField.jsx';

/** Searches active employees on the server. `selectedName` labels the initial value. */
export function EmployeeField({selectedName, excludedIds = [], ...props}) {
  const {t} = useTranslation();
  const {value, onChange, ...fieldProps} = bindField(props);
  const search = useSearch();
  const [chosenOption, setChosenOption] = useState(null);
  const selectedOption =
    chosenOption?.value === value ? chosenOption : {value, label: selectedName ?? ''};
  // The input shows the selected name, which is not a search.
  const {options} = useEmployeeOptions(
    value && search.term === selectedOption.label ? '' : search.term,
  );
  const matches = options.filter(option => !excludedIds.includes(option.value));
  const isMatch = option => matches.some(match => match.value === option.value);

  function selectEmployee(employeeId, option) {
    setChosenOption(option);
    onChange(employeeId, option);
  }

  return (
    <SelectField
      searchable
      clearable
      placeholder={t('common.searchByName')}
      options={value && !isMatch(selectedOption) ? [selectedOption, ...matches] : matches}
      filter={({options: allOptions}) => allOptions.filter(isMatch)}
      renderOption={({option}) => <PersonLabel name={option.label} subtitle={option.description} />}
      searchValue={search.text}
      onSearchChange={search.setText}
      value={value}
      onChange={selectEmployee}
      {...fieldProps}
    />
  );
}
