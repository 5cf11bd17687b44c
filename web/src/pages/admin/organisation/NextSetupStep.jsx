import {useSetupSteps} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {useScreenParams} from '../../../routing/useScreenParams.js';

/** On a page opened from the setup steps, links to the first unfinished step after `screen`. */
export function NextSetupStep({screen}) {
  const {t} = useTranslation();
  const [{from}] = useScreenParams();
  const {query, steps, progressText} = useSetupSteps();
  if (from !== 'setup' || !query.data) return null;

  const stepIndex = steps.findIndex(step => step.screen === screen);
  const nextStep = steps.slice(stepIndex + 1).find(step => !step.isDone);
  return (
    <Notice
      icon="format-list-checks"
      title={progressText}
      message={nextStep && t('organisation.setup.next', {title: nextStep.title})}
      action={{
        label: t('attendance.home.setup.action'),
        to: nextStep ? getPath(nextStep.screen, {from}) : getPath('Setup'),
      }}
    />
  );
}
