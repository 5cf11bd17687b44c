import {useTranslation} from 'react-i18next';
import {Button, Notice, Screen} from '../../../components/index.js';
import {OutcomeView} from '../OutcomeView.js';

export function CaptureFailure({header, failure, onRetry, onClose}) {
  const {t} = useTranslation();
  const footer = failure.canRetry ? (
    <Button label={t('common.retry')} onPress={onRetry} />
  ) : (
    onClose && <Button label={t('common.back')} onPress={onClose} />
  );

  return (
    <Screen header={header} footer={footer}>
      <OutcomeView outcome={failure}>
        {failure.notice && <Notice {...failure.notice} />}
      </OutcomeView>
    </Screen>
  );
}
