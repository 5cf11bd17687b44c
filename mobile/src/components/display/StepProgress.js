import {joinDetails} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {Column} from '../layout/Column.js';
import {ProgressBar} from './ProgressBar.js';
import {Text} from './Text.js';

export function StepProgress({stepNumber, stepCount, label}) {
  const {t} = useTranslation();
  const description = joinDetails(t('common.stepOf', {step: stepNumber, total: stepCount}), label);
  return (
    <Column gap="sm">
      <Text variant="smallLabel" color="textSecondary">
        {description}
      </Text>
      <ProgressBar fraction={stepNumber / stepCount} accessibilityLabel={description} />
    </Column>
  );
}
