import {useIsAdmin} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {ActionButton, Notice} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {OutcomeView} from '../../face/OutcomeView.jsx';
import {MarkLayout} from './MarkLayout.jsx';

export function MarkRefusal({refusal, onRetry}) {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const actions = {
    retry: {onClick: onRetry},
    close: {to: getPath('Home')},
    enrol: {to: getPath('FaceEnrolment')},
  };
  const action =
    refusal.hasNoSite && isAdmin
      ? {label: t('sites.add'), to: getPath('Sites', {from: 'setup'})}
      : {label: refusal.actionLabel, ...actions[refusal.nextAction]};
  return (
    <MarkLayout footer={<ActionButton size="lg" {...action} />}>
      <OutcomeView outcome={refusal} />
      {refusal.code === 'LOCATION_DENIED' && (
        <Notice icon="cog-outline" message={t('attendance.mark.browserLocationHelp')} />
      )}
    </MarkLayout>
  );
}
