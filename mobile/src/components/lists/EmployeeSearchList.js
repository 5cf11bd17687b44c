import {useEmployeeOptions} from '@portico/client/employees';
import {useSearch} from '@portico/client/forms';
import {Avatar} from '../display/Avatar.js';
import {OptionSearchList} from './OptionSearchList.js';

export function EmployeeSearchList({onSelect, excludedIds = [], role, header}) {
  const search = useSearch();
  const {options, isLoading, error, refetch} = useEmployeeOptions(search.term, {role});

  return (
    <OptionSearchList
      search={search}
      options={options.filter(option => !excludedIds.includes(option.value))}
      isLoading={isLoading}
      error={error}
      onRetry={refetch}
      header={header}
      renderLeading={option => <Avatar name={option.label} />}
      onSelect={option => onSelect({id: option.value, name: option.label})}
    />
  );
}
