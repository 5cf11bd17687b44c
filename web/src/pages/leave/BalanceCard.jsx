import {Group, Progress, Text} from '@mantine/core';
import {StatCard} from '../../components/index.js';

export function BalanceCard({balance}) {
  const {icon, tone, name, remainingText, yearlyText, pendingText, summaryText, fraction} = balance;
  const value = (
    <Group gap="0 0.5rem" align="baseline">
      {remainingText}
      <Text span variant="caption" c="dimmed" mr="auto">
        {yearlyText}
      </Text>
      {pendingText && (
        <Text span variant="caption" c="warning">
          {pendingText}
        </Text>
      )}
    </Group>
  );
  return (
    <StatCard icon={icon} tone={tone} label={name} value={value}>
      <Progress value={fraction * 100} color={tone} aria-label={summaryText} mt="auto" />
    </StatCard>
  );
}
