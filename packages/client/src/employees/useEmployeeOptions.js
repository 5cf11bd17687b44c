import {usePagedList} from '../api/index.js';
import {employeesApi} from './employeesApi.js';

/** The active employees that match `searchTerm`, as picker `options` and as a paged `list`. */
export function useEmployeeOptions(searchTerm, {role, skip} = {}) {
  const list = usePagedList(
    employeesApi.endpoints.listEmployees,
    {search: searchTerm, role},
    {keepPreviousItems: true, skip},
  );
  return {
    list,
    options: list.items.map(({id, name, email}) => ({value: id, label: name, description: email})),
  };
}
