import {useHomeStats, useToday} from '@portico/client/attendance';
import {useIsAdmin} from '@portico/client/session';
import {useUpcomingVisitors} from '@portico/client/visits';
import {GreetingHeader, Row, Screen, StatCard} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';
import {FaceNotice} from './FaceNotice.js';
import {RecentHours} from './RecentHours.js';
import {SetupPrompt} from './SetupPrompt.js';
import {TodayCard} from './TodayCard.js';
import {UpcomingVisitors} from './UpcomingVisitors.js';

export function HomeScreen() {
  const openScreen = useOpenScreen();
  const isAdmin = useIsAdmin();
  const {query, today, errorText} = useToday();
  const stats = useHomeStats();
  const visitors = useUpcomingVisitors();
  const refresh = () => Promise.all([query.refetch(), visitors.refetch()]);

  return (
    <Screen header={<GreetingHeader />} onRefresh={refresh}>
      {isAdmin && <SetupPrompt />}
      <FaceNotice />
      <TodayCard today={today} errorText={errorText} onRetry={query.refetch} />
      <Row>
        {stats.map(({screen, ...stat}) => (
          <StatCard key={screen} {...stat} onPress={() => openScreen(screen)} />
        ))}
      </Row>
      <UpcomingVisitors list={visitors} />
      {today?.hasRecentHours && <RecentHours chart={today.chart} />}
    </Screen>
  );
}
