import {useTranslation} from 'react-i18next';
import {DataTable, StatusChip} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {getPersonColumns} from './getPersonColumns.jsx';

export function EmployeeTable({list, emptyState}) {
  const {t} = useTranslation();
  const columns = [
    ...getPersonColumns(t),
    {key: 'manager', header: t('employees.fields.manager'), render: ({managerName}) => managerName},
    {
      key: 'status',
      header: t('common.status'),
      render: ({statusChip}) => <StatusChip {...statusChip} />,
    },
  ];
  return (
    <DataTable
      label={t('navigation.screens.Employees')}
      list={list}
      columns={columns}
      getRowLink={({id}) => getPath('EmployeeDetail', {id})}
      emptyState={emptyState}
    />
  );
}
