import {useTranslation} from 'react-i18next';
import {Card, EmptyState, ListRow, RowList} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function AttentionCard({items}) {
  const {t} = useTranslation();
  return (
    <Card title={t('overview.attention')}>
      {items.length > 0 ? (
        <RowList>
          {items.map(({kind, screen, params, ...row}) => (
            <ListRow key={kind} {...row} to={getPath(screen, params)} />
          ))}
        </RowList>
      ) : (
        <EmptyState
          isCompact
          illustration="security"
          title={t('overview.allClear')}
          message={t('overview.allClearMessage')}
        />
      )}
    </Card>
  );
}
