import {Divider, Text} from '@mantine/core';
import {describeApprovalProgress} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/index.js';
import {ApprovalSteps} from './ApprovalSteps.jsx';

export function ApprovalProgress({progress}) {
  const {t} = useTranslation();
  if (!progress) return null;
  const {steps, earlierSteps} = describeApprovalProgress(progress);

  return (
    <Card title={t('approvals.progress.title')}>
      <ApprovalSteps steps={steps} />
      {earlierSteps.length > 0 && (
        <>
          <Divider />
          <Text variant="smallLabel" c="dimmed">
            {t('approvals.progress.earlier')}
          </Text>
          <ApprovalSteps steps={earlierSteps} />
        </>
      )}
    </Card>
  );
}
