import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Notice} from '../../components/index.js';
import {CardHeading} from './CardHeading.js';
import {PunchButton} from './PunchButton.js';
import {ShiftFigures} from './ShiftFigures.js';
import {ShiftFiguresSkeleton} from './ShiftFiguresSkeleton.js';

/** The button works before today's status has loaded, and when it fails to. */
export function TodayCard({today, errorText, onRetry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <CardHeading title={t('common.today')} subtitle={today?.subtitle} chip={today?.chip} />
      <PunchButton
        tone={today?.buttonTone ?? 'primary'}
        onPress={() => navigation.navigate('MarkAttendance')}
      />
      <Divider />
      {today && <ShiftFigures figures={today.figures} />}
      {!today && !errorText && <ShiftFiguresSkeleton />}
      {errorText && (
        <Notice
          tone="warning"
          title={t('attendance.home.loadFailed')}
          message={errorText}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      )}
    </Card>
  );
}
