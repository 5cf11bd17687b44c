import {StatusChip} from '../../components/index.js';

/** The DataTable columns for a day's status, check-in, check-out and time worked. */
export function getShiftColumns(t) {
  const timeColumns = ['checkIn', 'checkOut', 'worked'].map(key => ({
    key,
    header: t(`attendance.${key}`),
    isFigure: true,
    render: day => day.hasCheckIn && day.shift[key],
  }));
  return [
    {key: 'status', header: t('common.status'), render: day => <StatusChip {...day.chip} />},
    ...timeColumns,
  ];
}
