import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {DataTable} from '../../../components/index.js';
import {getShiftColumns} from '../getShiftColumns.jsx';
import {RegularisationDialog} from '../RegularisationDialog.jsx';
import {RegulariseButton} from '../RegulariseButton.jsx';
import {useDialogSubject} from '../useDialogSubject.js';

function renderDate({title, note}) {
  return (
    <>
      <Text component="div" variant="label">
        {title}
      </Text>
      {note && (
        <Text component="div" variant="caption" c="dimmed">
          {note}
        </Text>
      )}
    </>
  );
}

export function DayTable({days, getDayPath}) {
  const {t} = useTranslation();
  const dialog = useDialogSubject();
  const columns = [
    {key: 'date', header: t('common.date'), render: renderDate},
    ...getShiftColumns(t),
    {
      key: 'actions',
      header: t('common.actions'),
      render: day =>
        day.needsRegularising && <RegulariseButton day={day} onRegularise={dialog.open} />,
    },
  ];

  return (
    <>
      <DataTable
        label={t('attendance.month.days')}
        items={days}
        columns={columns}
        getKey={day => day.date}
        getRowLink={day => getDayPath(day.date)}
      />
      {dialog.subject && <RegularisationDialog draft={dialog.subject} onClose={dialog.close} />}
    </>
  );
}
