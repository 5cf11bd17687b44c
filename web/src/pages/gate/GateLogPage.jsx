import {SimpleGrid} from '@mantine/core';
import {useGateLog} from '@portico/client/gate';
import {useTranslation} from 'react-i18next';
import {Card, DateField, EmptyState, Page, SelectField, SiteField} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {GateEventTable} from './GateEventTable.jsx';

export function GateLogPage() {
  const {t} = useTranslation();
  const gateLog = useGateLog();
  const emptyAction = gateLog.isFiltered
    ? {label: t('gate.log.clearFilters'), onClick: gateLog.clearFilters}
    : {label: t('gate.log.emptyAction'), to: getPath('Kiosks')};

  return (
    <Page title={t('navigation.screens.GateLog')} subtitle={t('gate.updatesLive')}>
      <Card gap="lg">
        <SimpleGrid cols={{base: 2, sm: 4}} spacing="md" maw="56rem">
          <SelectField label={t('gate.log.result')} {...gateLog.resultFilter} />
          <SelectField label={t('gate.log.reason')} {...gateLog.reasonFilter} />
          <SiteField
            label={t('common.site')}
            emptyLabel={t('gate.log.anySite')}
            {...gateLog.siteFilter}
          />
          <DateField label={t('common.date')} {...gateLog.dateFilter} />
        </SimpleGrid>
        <GateEventTable
          list={gateLog.list}
          emptyState={<EmptyState {...gateLog.emptyState} action={emptyAction} />}
        />
      </Card>
    </Page>
  );
}
