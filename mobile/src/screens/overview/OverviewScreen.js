import {useSetupSteps} from '@portico/client/organisation';
import {useOverview} from '@portico/client/overview';
import {useSiteOptions} from '@portico/client/sites';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FilterChips,
  IconButton,
  QueryView,
  Row,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {SetupSteps} from '../organisation/SetupSteps.js';
import {AttentionList} from './AttentionList.js';
import {GateActivity} from './GateActivity.js';
import {OverviewSkeleton} from './OverviewSkeleton.js';
import {OverviewStat} from './OverviewStat.js';
import {TrendCard} from './TrendCard.js';

export function OverviewScreen({navigation}) {
  const {t} = useTranslation();
  const [siteId, setSiteId] = useState('');
  const {options: siteOptions} = useSiteOptions();
  const setup = useSetupSteps();
  const {query, subtitle, overview, gateEvents, needsSetup} = useOverview(siteId);
  const refresh = () => Promise.all([query.refetch(), gateEvents.refetch()]);
  const inviteButton = (
    <IconButton
      icon="account-plus-outline"
      accessibilityLabel={t('overview.invite')}
      onPress={() => navigation.navigate('InvitationForm')}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('navigation.screens.Overview')}
          subtitle={subtitle}
          trailing={inviteButton}
        />
      }
      onRefresh={refresh}
    >
      {needsSetup && <SetupSteps setup={setup} />}
      {siteOptions.length > 1 && (
        <FilterChips
          options={[{value: '', label: t('common.allSites')}, ...siteOptions]}
          value={siteId}
          onChange={setSiteId}
        />
      )}
      <QueryView query={{...query, refetch: refresh}} skeleton={<OverviewSkeleton />}>
        {() => (
          <>
            <Row align="stretch" isWrapping>
              {overview.stats.map(stat => (
                <OverviewStat key={stat.label} stat={stat} />
              ))}
            </Row>
            <AttentionList items={overview.attentionItems} />
            <TrendCard chart={overview.chart} hasTrend={overview.hasTrend} />
            <GateActivity list={gateEvents} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
