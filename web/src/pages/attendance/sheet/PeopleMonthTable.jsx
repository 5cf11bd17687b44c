import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {DataTable} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {getEmployeeColumn} from './getEmployeeColumn.jsx';
import {MonthStrip} from './MonthStrip.jsx';

const COUNTED_STATUSES = ['present', 'partial', 'absent', 'leave'];

export function PeopleMonthTable({label, list, month, emptyState}) {
  const {t} = useTranslation();
  const columns = [
    {...getEmployeeColumn(t), width: '20%'},
    {
      key: 'days',
      header: t('attendance.month.days'),
      width: '50%',
      render: ({marks}) => <MonthStrip marks={marks} />,
    },
    ...COUNTED_STATUSES.map(status => ({
      key: status,
      header: t(`attendance.statuses.${status}`),
      align: 'right',
      isFigure: true,
      render: ({counts}) => counts.find(count => count.status === status).value,
    })),
    {
      key: 'worked',
      header: t('attendance.worked'),
      align: 'right',
      render: ({workedText}) => (
        <Text variant="label" style={{whiteSpace: 'nowrap'}}>
          {workedText}
        </Text>
      ),
    },
  ];

  return (
    <DataTable
      label={label}
      list={list}
      columns={columns}
      getRowLink={({person}) => getPath('Attendance', {month, personId: person.id})}
      emptyState={emptyState}
    />
  );
}
