import {describeApprovalProgress} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Text} from '../../components/index.js';
import {ApprovalStep} from './ApprovalStep.js';

const renderStep = step => <ApprovalStep key={step.key} step={step} />;

export function ApprovalProgress({progress}) {
  const {t} = useTranslation();
  if (!progress) return null;
  const {steps, earlierSteps} = describeApprovalProgress(progress);

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('approvals.progress.title')}
      </Text>
      {steps.map(renderStep)}
      {earlierSteps.length > 0 && (
        <>
          <Divider />
          <Text variant="smallLabel" color="textSecondary">
            {t('approvals.progress.earlier')}
          </Text>
          {earlierSteps.map(renderStep)}
        </>
      )}
    </Card>
  );
}
