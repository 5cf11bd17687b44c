import {formatLongDate} from '@portico/client/format';
import {useHolidayList, useHolidayRemoval} from '@portico/client/leave';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ActionMenu,
  Card,
  ConfirmDialog,
  EmptyState,
  ListRow,
  PagedList,
  PeriodSwitcher,
} from '../../components/index.js';
import {HolidayFormDialog} from './HolidayFormDialog.jsx';

export function HolidaysCard() {
  const {t} = useTranslation();
  const {list, yearSwitcher, emptyState} = useHolidayList();
  const removal = useHolidayRemoval();
  const [editedHoliday, setEditedHoliday] = useState(null);

  function renderHoliday(holiday) {
    const {name, date} = holiday;
    const actions = [
      {label: t('common.edit'), icon: 'pencil-outline', onClick: () => setEditedHoliday(holiday)},
      {
        label: t('common.remove'),
        icon: 'trash-can-outline',
        tone: 'danger',
        onClick: () => removal.open(holiday),
      },
    ];
    return (
      <ListRow
        icon="party-popper"
        tone="warning"
        title={name}
        subtitle={formatLongDate(date)}
        trailing={<ActionMenu label={t('common.actionsFor', {name})} items={actions} />}
      />
    );
  }

  return (
    <Card
      title={t('leave.policy.tabs.holidays')}
      action={
        <ActionButton
          label={t('leave.holidays.add')}
          icon="plus"
          variant="light"
          onClick={() => setEditedHoliday({})}
        />
      }
    >
      <PeriodSwitcher {...yearSwitcher} />
      <PagedList
        list={list}
        renderItem={renderHoliday}
        emptyState={<EmptyState isCompact {...emptyState} />}
      />
      <ConfirmDialog confirmation={removal} />
      {editedHoliday && (
        <HolidayFormDialog holiday={editedHoliday} onClose={() => setEditedHoliday(null)} />
      )}
    </Card>
  );
}
