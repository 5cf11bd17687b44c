import {useDisclosure} from '@mantine/hooks';
import {useOverview} from '@portico/client/overview';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  BarChart,
  Card,
  CardPair,
  ChartLegend,
  DashboardSkeleton,
  EmptyState,
  Page,
  QueryView,
  SiteField,
  SplitLayout,
  StatCard,
  StatGrid,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {useScreenParams} from '../../routing/useScreenParams.js';
import {InvitationDialog} from '../admin/employees/InvitationDialog.jsx';
import {OrganisationCodeCard} from '../admin/organisation/OrganisationCodeCard.jsx';
import {SetupStepsCard} from '../admin/organisation/SetupStepsCard.jsx';
import {AttentionCard} from './AttentionCard.jsx';
import {GateActivityCard} from './GateActivityCard.jsx';

export function OverviewPage() {
  const {t} = useTranslation();
  const [{siteId}, setParams] = useScreenParams();
  const [isInviting, invitationDialog] = useDisclosure();
  const {query, subtitle, overview, gateEvents, needsSetup} = useOverview(siteId);

  const actions = (
    <>
      <SiteField
        aria-label={t('common.site')}
        emptyLabel={t('common.allSites')}
        value={siteId}
        onChange={nextSiteId => setParams({siteId: nextSiteId})}
      />
      <ActionButton
        icon="account-plus-outline"
        label={t('overview.invite')}
        onClick={invitationDialog.open}
      />
    </>
  );

  return (
    <Page title={t('navigation.screens.Overview')} subtitle={subtitle} actions={actions}>
      {needsSetup && (
        <SplitLayout aside={<OrganisationCodeCard />}>
          <SetupStepsCard />
        </SplitLayout>
      )}
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {() => (
          <>
            <StatGrid>
              {overview.stats.map(({screen, params, ...stat}) => (
                <StatCard key={stat.label} {...stat} to={getPath(screen, params)} />
              ))}
            </StatGrid>
            <CardPair>
              <Card
                title={overview.chart.label}
                action={overview.hasTrend && <ChartLegend series={overview.chart.series} />}
              >
                {overview.hasTrend ? (
                  <BarChart {...overview.chart} />
                ) : (
                  <EmptyState
                    isCompact
                    illustration="clock"
                    title={t('overview.noTrend')}
                    message={t('overview.noTrendMessage')}
                  />
                )}
              </Card>
              <AttentionCard items={overview.attentionItems} />
            </CardPair>
            <GateActivityCard list={gateEvents} />
          </>
        )}
      </QueryView>
      <InvitationDialog isOpen={isInviting} onClose={invitationDialog.close} />
    </Page>
  );
}
