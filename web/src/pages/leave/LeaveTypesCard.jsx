import {useLeaveTypeActions, useLeaveTypeList} from '@portico/client/leave';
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
} from '../../components/index.js';
import {LeaveTypeFormDialog} from './LeaveTypeFormDialog.jsx';

export function LeaveTypesCard() {
  const {t} = useTranslation();
  const list = useLeaveTypeList();
  const {removal, restoration} = useLeaveTypeActions();
  const [editedType, setEditedType] = useState(null);

  function renderLeaveType(leaveType) {
    const {icon, tone, name, subtitle, isArchived} = leaveType;
    const actions = isArchived
      ? [
          {
            label: t('leave.types.restore'),
            icon: 'restore',
            onClick: () => restoration.run(leaveType),
          },
        ]
      : [
          {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onClick: () => setEditedType(leaveType),
          },
          {
            label: t('common.remove'),
            icon: 'trash-can-outline',
            tone: 'danger',
            onClick: () => removal.open(leaveType),
          },
        ];
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={name}
        subtitle={subtitle}
        trailing={<ActionMenu label={t('common.actionsFor', {name})} items={actions} />}
      />
    );
  }

  return (
    <Card
      title={t('leave.policy.tabs.types')}
      action={
        <ActionButton
          label={t('leave.types.add')}
          icon="plus"
          variant="light"
          onClick={() => setEditedType({})}
        />
      }
    >
      <PagedList
        list={list}
        renderItem={renderLeaveType}
        emptyState={
          <EmptyState
            isCompact
            illustration="calendar"
            title={t('leave.types.emptyTitle')}
            message={t('leave.types.emptyMessage')}
          />
        }
      />
      <ConfirmDialog confirmation={removal} />
      {editedType && (
        <LeaveTypeFormDialog leaveType={editedType} onClose={() => setEditedType(null)} />
      )}
    </Card>
  );
}
