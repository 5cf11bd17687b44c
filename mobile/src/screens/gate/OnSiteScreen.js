import {joinDetails} from '@portico/client/format';
import {formatRollCall, useOnSite} from '@portico/client/gate';
import {useServices} from '@portico/client/services';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  FilterChips,
  ListRow,
  PagedList,
  Row,
  Screen,
  SiteSelect,
  StackHeader,
  StatCard,
} from '../../components/index.js';

export function OnSiteScreen({navigation}) {
  const {t} = useTranslation();
  const {files} = useServices();
  const onSite = useOnSite({onRollCall: rollCall => files.shareText(formatRollCall(rollCall))});
  const [employeeStat, visitorStat] = onSite.stats;

  const listHeader = (
    <Column>
      <Row>
        <StatCard {...employeeStat} />
        <StatCard {...visitorStat} />
      </Row>
      <SiteSelect
        label={t('common.site')}
        emptyLabel={t('common.allSites')}
        {...onSite.siteFilter}
      />
      <FilterChips {...onSite.kindFilter} />
    </Column>
  );

  const renderPerson = ({name, details, siteName, arrivalText, chip, visitId}) => (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(siteName, arrivalText)}
      caption={details}
      chip={chip}
      onPress={visitId ? () => navigation.navigate('HostedVisitDetail', {id: visitId}) : undefined}
    />
  );

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={<StackHeader title={t('navigation.screens.OnSite')} subtitle={onSite.subtitle} />}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('gate.onSite.share')}
          isLoading={onSite.rollCallExport.isRunning}
          onPress={onSite.rollCallExport.run}
        />
      }
    >
      <PagedList
        list={onSite.list}
        header={listHeader}
        renderItem={renderPerson}
        emptyState={
          <EmptyState
            illustration="site"
            title={t('gate.onSite.emptyTitle')}
            message={t('gate.onSite.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
