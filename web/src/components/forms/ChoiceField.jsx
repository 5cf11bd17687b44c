import {Input} from '@mantine/core';
import {useId} from 'react';
import {ChoiceChips} from '../selectors/ChoiceChips.jsx';
import {bindField} from './bindField.js';

export function ChoiceField({options, isMultiple, ...props}) {
  const id = useId();
  const {label, description, error, value, onChange} = bindField(props);
  return (
    <Input.Wrapper id={id} labelElement="div" label={label} description={description} error={error}>
      <ChoiceChips
        aria-labelledby={`${id}-label`}
        aria-describedby={error ? `${id}-error` : undefined}
        data-invalid={error ? true : undefined}
        options={options}
        isMultiple={isMultiple}
        value={value}
        onChange={onChange}
      />
    </Input.Wrapper>
  );
}
