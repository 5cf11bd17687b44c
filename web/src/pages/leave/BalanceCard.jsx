import {Progress, Text} from '@mantine/core';
import {StatCard} from '../../components/index.js';

export function BalanceCard({balance}) {
  const {icon, tone, name, remainingText, yearlyText, pendingText, summaryText, fraction} = balance;
  const value = (
    <>
      {remainingText}{' '}
      <Text span c="dimmed">
        {yearlyText}
      </Text>
      {pendingText && <Text span c="warning">{` · ${pendingText}`}</Text>}
    </>
  );
  return (
    <StatCard icon={icon} tone={tone} label={name} value={value}>
      <Progress value={fraction * 100} color={tone} aria-label={summaryText} mt="auto" />
    </StatCard>
  );
}
