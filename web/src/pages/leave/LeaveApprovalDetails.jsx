import {Group, Progress, SimpleGrid, Stack, Text} from '@mantine/core';
import {describeTeamLeave, listLeaveDetailRows, listRequestBalances} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {Card, DetailsCard, PersonLabel} from '../../components/index.js';

function renderBalance({name, remainingText, yearlyText, summaryText, fraction, tone, effect}) {
  return (
    <Stack key={name} gap="sm">
      <Group justify="space-between" gap="xs">
        <Text c="dimmed">{name}</Text>
        <Text variant="label">{`${remainingText} ${yearlyText}`}</Text>
      </Group>
      <Progress value={fraction * 100} color={tone} aria-label={summaryText} />
      {effect && (
        <Text variant="caption" c={effect.isOverdrawn ? 'danger' : 'dimmed'}>
          {effect.text}
        </Text>
      )}
    </Stack>
  );
}

export function LeaveApprovalDetails({request}) {
  const {t} = useTranslation();
  const balances = listRequestBalances(request);
  const teamLeave = request.teamLeave.map(describeTeamLeave);

  return (
    <>
      <DetailsCard details={listLeaveDetailRows(request)} />
      <SimpleGrid cols={{base: 1, sm: balances.length > 0 ? 2 : 1}} spacing="lg">
        {balances.length > 0 && (
          <Card title={t('leave.detail.balance')}>{balances.map(renderBalance)}</Card>
        )}
        <Card title={t('leave.detail.whoIsAway')}>
          {teamLeave.map(({id, name, datesText}) => (
            <PersonLabel key={id} name={name} subtitle={datesText} />
          ))}
          {teamLeave.length === 0 && <Text c="dimmed">{t('leave.detail.nobodyElseAway')}</Text>}
        </Card>
      </SimpleGrid>
    </>
  );
}
