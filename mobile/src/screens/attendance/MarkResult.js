import {useTranslation} from 'react-i18next';
import {Button, ListCard, ListRow, ResultView, Screen} from '../../components/index.js';

export function MarkResult({result, onClose}) {
  const {t} = useTranslation();
  return (
    <Screen footer={<Button label={t('common.done')} onPress={onClose} />}>
      <ResultView status="success" title={result.title} message={result.message}>
        <ListCard>
          {result.checks.map(check => (
            <ListRow key={check.icon} tone="success" {...check} />
          ))}
        </ListCard>
      </ResultView>
    </Screen>
  );
}
