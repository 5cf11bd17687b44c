import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/index.js';

export function DayActions({day}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {person, draft} = day;
  return (
    <>
      {day.isOwn && day.pendingRequestId && (
        <Button
          label={t('attendance.day.viewRequest')}
          variant="outlined"
          onPress={() => navigation.navigate('RegularisationDetail', {id: day.pendingRequestId})}
        />
      )}
      {day.canRegularise && (
        <Button
          label={t('regularisation.action')}
          icon="clock-edit-outline"
          variant={day.needsRegularising ? 'filled' : 'outlined'}
          onPress={() => navigation.navigate('RegularisationForm', {draft})}
        />
      )}
      {day.canCorrect && (
        <Button
          label={t('attendance.correction.action')}
          icon="pencil-outline"
          onPress={() => navigation.navigate('AttendanceCorrection', {person, draft})}
        />
      )}
    </>
  );
}
