import {Select} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Icon} from '../display/Icon.jsx';
import {bindField} from './bindField.js';

export function SelectField({options, ...props}) {
  const {t} = useTranslation();
  const {value, onChange, ...selectProps} = bindField(props);
  // Mantine identifies options by string and reserves null for "nothing selected".
  const findOption = key => options.find(option => String(option.value) === key);
  const selectedKey = findOption(String(value)) ? String(value) : null;

  return (
    <Select
      data={options.map(option => ({
        value: String(option.value),
        label: option.label,
        description: option.description,
      }))}
      value={selectedKey}
      onChange={key => onChange(findOption(key)?.value ?? null, findOption(key))}
      allowDeselect={false}
      placeholder={t('common.select')}
      nothingFoundMessage={t('common.noResults')}
      clearButtonProps={{'aria-label': t('common.clear')}}
      clearSectionMode={selectProps.clearable && selectedKey ? 'clear' : 'rightSection'}
      rightSection={<Icon name="chevron-down" />}
      onFocus={event => selectProps.searchable && event.currentTarget.select()}
      {...selectProps}
    />
  );
}
