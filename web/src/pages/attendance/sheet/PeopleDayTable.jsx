import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {DataTable, IconButton} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {getShiftColumns} from '../getShiftColumns.jsx';
import {getEmployeeColumn} from './getEmployeeColumn.jsx';

function renderSite({siteName, note}) {
  return (
    <>
      {siteName}
      {note && (
        <Text variant="caption" c="dimmed">
          {note}
        </Text>
      )}
    </>
  );
}

/** With `onCorrect`, each row has a button to correct its times. */
export function PeopleDayTable({label, list, emptyState, onCorrect}) {
  const {t} = useTranslation();
  const columns = [
    {...getEmployeeColumn(t), width: '32%'},
    ...getShiftColumns(t),
    {key: 'site', header: t('common.site'), render: renderSite},
  ];
  const actionColumn = {
    key: 'actions',
    header: t('common.actions'),
    render: row => (
      <IconButton
        icon="pencil-outline"
        label={t('attendance.correction.actionFor', {name: row.person.name})}
        onClick={() => onCorrect(row)}
      />
    ),
  };

  return (
    <DataTable
      label={label}
      list={list}
      columns={onCorrect ? [...columns, actionColumn] : columns}
      getRowLink={({date, person}) => getPath('AttendanceDay', {date, personId: person.id})}
      emptyState={emptyState}
    />
  );
}
