import {useOnboardingProgress} from '@portico/client/visits';
import {StepProgress} from '../../components/index.js';

export function OnboardingProgress({step}) {
  const progress = useOnboardingProgress(step);
  return progress && <StepProgress {...progress} />;
}
