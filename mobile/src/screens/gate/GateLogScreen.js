import {useGateLog} from '@portico/client/gate';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FilterChips,
  IconButton,
  PagedList,
  Screen,
  StackHeader,
  Toolbar,
} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';
import {GateEventRow} from './GateEventRow.js';
import {GateLogFilterSheet} from './GateLogFilterSheet.js';

export function GateLogScreen({navigation}) {
  const {t} = useTranslation();
  const gateLog = useGateLog();
  const filterSheet = useDisclosure();
  const filterButton = (
    <IconButton
      icon="tune-variant"
      accessibilityLabel={t('gate.log.filters')}
      badgeCount={gateLog.detailFilterCount}
      onPress={filterSheet.open}
    />
  );
  const emptyAction = gateLog.isFiltered
    ? {label: t('gate.log.clearFilters'), onPress: gateLog.clearFilters}
    : {label: t('gate.log.emptyAction'), onPress: () => navigation.navigate('Kiosks')};

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={
        <StackHeader
          title={t('navigation.screens.GateLog')}
          subtitle={t('gate.updatesLive')}
          trailing={filterButton}
        />
      }
    >
      <Toolbar>
        <FilterChips {...gateLog.resultFilter} />
      </Toolbar>
      <PagedList
        list={gateLog.list}
        renderItem={event => <GateEventRow event={event} />}
        emptyState={<EmptyState {...gateLog.emptyState} action={emptyAction} />}
      />
      <GateLogFilterSheet
        gateLog={gateLog}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </Screen>
  );
}
