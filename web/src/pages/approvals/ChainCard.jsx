import {Button, Divider, Group, Text} from '@mantine/core';
import {describeChain} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {Card, IconDisc} from '../../components/index.js';
import {ApprovalSteps} from './ApprovalSteps.jsx';

export function ChainCard({chain, onEdit}) {
  const {t} = useTranslation();
  const {icon, tone, title, editLabel, steps} = describeChain(chain);
  return (
    <Card>
      <Group gap="md" wrap="nowrap">
        <IconDisc icon={icon} tone={tone} />
        <Text component="h2" variant="heading" flex={1}>
          {title}
        </Text>
        <Button variant="light" aria-label={editLabel} onClick={onEdit}>
          {t('common.edit')}
        </Button>
      </Group>
      <Divider />
      <ApprovalSteps steps={steps} />
    </Card>
  );
}
