import {useTranslation} from 'react-i18next';
import {BarChart} from '../../components/charts/BarChart.js';
import {Card, SectionHeader} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';

export function RecentHours({chart}) {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const action = {label: t('attendance.day.viewMonth'), onPress: () => openScreen('Attendance')};

  return (
    <>
      <SectionHeader title={t('attendance.home.recentHours')} action={action} />
      <Card>
        <BarChart {...chart} />
      </Card>
    </>
  );
}
