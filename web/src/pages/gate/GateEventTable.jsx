import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {DataTable, IconDisc, PersonLabel, StatusChip} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

const renderVisitor = ({title, company, visitorName}) => (
  <PersonLabel
    name={title}
    subtitle={company}
    leading={visitorName ? undefined : <IconDisc icon="qrcode" tone="neutral" />}
  />
);

const renderResult = ({chip, overrideText}) => (
  <>
    <StatusChip {...chip} />
    {overrideText && (
      <Text variant="caption" c="dimmed" maw="14rem" mt="xs">
        {overrideText}
      </Text>
    )}
  </>
);

/** A DataTable of describeGateEvent results. */
export function GateEventTable(tableProps) {
  const {t} = useTranslation();
  const columns = [
    {key: 'visitor', header: t('gate.log.visitor'), render: renderVisitor},
    {key: 'host', header: t('gate.log.host'), render: event => event.hostName},
    {key: 'gate', header: t('gate.log.gate'), render: event => event.locationText},
    {key: 'temperature', header: t('gate.log.temperature'), render: event => event.temperatureText},
    {key: 'time', header: t('gate.log.time'), render: event => event.timeText},
    {key: 'result', header: t('gate.log.result'), render: renderResult},
  ];
  return (
    <DataTable
      label={t('navigation.screens.GateLog')}
      columns={columns}
      getRowLink={({visitId}) => visitId && getPath('AdminVisitDetail', {id: visitId})}
      {...tableProps}
    />
  );
}
