import {useTranslation} from 'react-i18next';
import {ActionButton, Notice} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {OutcomeView} from '../../face/OutcomeView.jsx';
import {MarkLayout} from './MarkLayout.jsx';

export function MarkRefusal({refusal, onRetry}) {
  const {t} = useTranslation();
  const actions = {
    retry: {onClick: onRetry},
    close: {to: getPath('Home')},
    enrol: {to: getPath('FaceEnrolment')},
  };
  return (
    <MarkLayout
      footer={
        <ActionButton size="lg" label={refusal.actionLabel} {...actions[refusal.nextAction]} />
      }
    >
      <OutcomeView outcome={refusal} />
      {refusal.code === 'LOCATION_DENIED' && (
        <Notice icon="cog-outline" message={t('attendance.mark.browserLocationHelp')} />
      )}
    </MarkLayout>
  );
}
