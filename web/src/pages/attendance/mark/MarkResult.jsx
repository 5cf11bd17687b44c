import {useTranslation} from 'react-i18next';
import {ActionButton, Card, ListRow, ResultView, RowList} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {MarkLayout} from './MarkLayout.jsx';

export function MarkResult({result}) {
  const {t} = useTranslation();
  // With `replace`, the browser's Back button cannot reopen the camera and check the person out.
  const doneButton = (
    <ActionButton size="lg" label={t('common.done')} to={getPath('Home')} replace />
  );
  return (
    <MarkLayout footer={doneButton}>
      <ResultView status="success" title={result.title} message={result.message}>
        <Card>
          <RowList>
            {result.checks.map(check => (
              <ListRow key={check.icon} tone="success" {...check} />
            ))}
          </RowList>
        </Card>
      </ResultView>
    </MarkLayout>
  );
}
