import {formatLongDate} from '@portico/client/format';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet, Button, ListRow, Text} from '../../components/index.js';
import {LeaveRequestRow} from './LeaveRequestRow.js';
import {TeamLeaveRow} from './TeamLeaveRow.js';

export function CalendarDaySheet({day, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {date, holiday, ownLeave, teamLeave, emptyText} = day;

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={formatLongDate(date)}
      footer={
        day.canApply && (
          <Button
            label={t('leave.calendar.applyForDay')}
            onPress={() => openScreen('LeaveForm', {date})}
          />
        )
      }
    >
      <View>
        {holiday && (
          <ListRow
            icon="party-popper"
            tone="warning"
            title={holiday.name}
            subtitle={t('leave.calendar.holiday')}
          />
        )}
        {ownLeave && (
          <LeaveRequestRow
            request={ownLeave}
            onPress={() => openScreen('LeaveRequestDetail', {id: ownLeave.id})}
          />
        )}
        {teamLeave.map(leave => (
          <TeamLeaveRow key={leave.id} leave={leave} />
        ))}
        {emptyText && <Text color="textSecondary">{emptyText}</Text>}
      </View>
    </BottomSheet>
  );
}
