import {describeProblem} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {Button, Illustration} from '../../../components/index.js';
import {KioskActions} from './KioskActions.js';
import {KioskStage} from './KioskStage.js';
import {useKioskLayout} from './useKioskLayout.js';

export function ProblemView({kiosk: {flow}}) {
  const {t} = useTranslation();
  const {visualSize} = useKioskLayout();
  const {illustration, title, message} = describeProblem(flow.error);
  return (
    <KioskStage
      title={title}
      message={message}
      visual={<Illustration name={illustration} width={visualSize} />}
    >
      {flow.error && (
        <KioskActions>
          <Button label={t('common.retry')} icon="refresh" onPress={flow.retry} />
          <Button label={t('kiosk.startOver')} variant="outlined" onPress={flow.reset} />
        </KioskActions>
      )}
    </KioskStage>
  );
}
