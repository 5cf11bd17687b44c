import {useLeaveTypeActions, useLeaveTypeList} from '@portico/client/leave';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ListRow, PagedList} from '../../components/index.js';

export function LeaveTypeList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = useLeaveTypeList();
  const {restoration} = useLeaveTypeActions();

  function renderLeaveType(leaveType) {
    const {icon, tone, name, subtitle, isArchived} = leaveType;
    const actionProps = isArchived
      ? {
          trailing: (
            <Button
              label={t('leave.types.restore')}
              variant="tonal"
              isCompact
              onPress={() => restoration.run(leaveType)}
            />
          ),
        }
      : {onPress: () => navigation.navigate('LeaveTypeForm', {leaveType})};
    return <ListRow icon={icon} tone={tone} title={name} subtitle={subtitle} {...actionProps} />;
  }

  return (
    <PagedList
      list={list}
      renderItem={renderLeaveType}
      emptyState={
        <EmptyState
          illustration="calendar"
          title={t('leave.types.emptyTitle')}
          message={t('leave.types.emptyMessage')}
        />
      }
    />
  );
}
