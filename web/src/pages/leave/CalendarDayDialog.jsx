import {Button, Text} from '@mantine/core';
import {formatLongDate} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {Dialog, ListRow, RowList} from '../../components/index.js';
import {LeaveRequestRow} from './LeaveRequestRow.jsx';
import {TeamLeaveRow} from './TeamLeaveRow.jsx';

export function CalendarDayDialog({day, onClose, onApply}) {
  const {t} = useTranslation();
  const {date, holiday, ownLeave, teamLeave, emptyText} = day;
  return (
    <Dialog isOpen onClose={onClose} title={formatLongDate(date)} size="26rem">
      {emptyText ? (
        <Text c="dimmed">{emptyText}</Text>
      ) : (
        <RowList>
          {holiday && (
            <ListRow
              icon="party-popper"
              tone="warning"
              title={holiday.name}
              subtitle={t('leave.calendar.holiday')}
            />
          )}
          {ownLeave && <LeaveRequestRow request={ownLeave} />}
          {teamLeave.map(leave => (
            <TeamLeaveRow key={leave.id} leave={leave} />
          ))}
        </RowList>
      )}
      {day.canApply && <Button onClick={onApply}>{t('leave.calendar.applyForDay')}</Button>}
    </Dialog>
  );
}
