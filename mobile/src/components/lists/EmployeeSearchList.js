import {useEmployeeOptions} from '@portico/client/employees';
import {useSearch} from '@portico/client/forms';
import {Avatar} from '../display/Avatar.js';
import {OptionSearchList} from './OptionSearchList.js';

export function EmployeeSearchList({onSelect, excludedIds = [], role, header}) {
  const search = useSearch();
  const {options, list} = useEmployeeOptions(search.term, {role});

  return (
    <OptionSearchList
      search={search}
      options={options.filter(option => !excludedIds.includes(option.value))}
      list={list}
      header={header}
      renderLeading={option => <Avatar name={option.label} />}
      onSelect={option => onSelect({id: option.value, name: option.label})}
    />
  );
}
