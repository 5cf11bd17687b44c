import {manualTemperatureSchema} from '@portico/domain/gate';
import {useForm} from '../forms/index.js';

export function useTemperatureForm(onSubmit) {
  return useForm({
    schema: manualTemperatureSchema,
    initialValues: {tempC: ''},
    onSubmit: ({tempC}) => onSubmit(tempC),
  });
}
