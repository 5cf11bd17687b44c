import {getGreeting, useHomeStats, useToday} from '@portico/client/attendance';
import {getFirstName} from '@portico/client/format';
import {useIsAdmin, usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {
  BarChart,
  Card,
  Page,
  SplitLayout,
  StatCard,
  StatGrid,
  TextLink,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {FaceNotice} from './FaceNotice.jsx';
import {SetupPrompt} from './SetupPrompt.jsx';
import {TodayCard} from './TodayCard.jsx';
import {UpcomingVisitorsCard} from './UpcomingVisitorsCard.jsx';

export function HomePage() {
  const {t} = useTranslation();
  const person = usePerson();
  const isAdmin = useIsAdmin();
  const {query, today, errorText} = useToday();
  const stats = useHomeStats();

  const aside = (
    <>
      <StatGrid>
        {stats.map(({screen, ...stat}) => (
          <StatCard key={screen} {...stat} to={getPath(screen)} />
        ))}
      </StatGrid>
      <UpcomingVisitorsCard />
    </>
  );

  return (
    <Page
      title={t('attendance.home.title', {greeting: getGreeting(), name: getFirstName(person.name)})}
      subtitle={person.organisation.name}
    >
      {isAdmin && <SetupPrompt />}
      <FaceNotice />
      <SplitLayout aside={aside}>
        <TodayCard today={today} errorText={errorText} onRetry={query.refetch} />
        {today?.hasRecentHours && (
          <Card
            title={t('attendance.home.recentHours')}
            action={<TextLink to={getPath('Attendance')}>{t('attendance.day.viewMonth')}</TextLink>}
          >
            <BarChart {...today.chart} minHeight={120} />
          </Card>
        )}
      </SplitLayout>
    </Page>
  );
}
