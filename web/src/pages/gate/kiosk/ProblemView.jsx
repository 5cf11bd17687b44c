import {describeProblem} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {ActionButton, Illustration} from '../../../components/index.js';
import {KioskStage} from './KioskStage.jsx';

export function ProblemView({kiosk: {flow}}) {
  const {t} = useTranslation();
  const {illustration, title, message} = describeProblem(flow.error);
  return (
    <KioskStage visual={<Illustration name={illustration} />} title={title} message={message}>
      {flow.error && (
        <>
          <ActionButton size="lg" icon="refresh" label={t('common.retry')} onClick={flow.retry} />
          <ActionButton
            size="lg"
            variant="default"
            label={t('kiosk.startOver')}
            onClick={flow.reset}
          />
        </>
      )}
    </KioskStage>
  );
}
