import {useTranslation} from 'react-i18next';
import {Card, EmptyState, TextLink} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {GateEventTable} from '../gate/GateEventTable.jsx';

export function GateActivityCard({list}) {
  const {t} = useTranslation();
  return (
    <Card
      title={t('overview.gateActivity')}
      action={<TextLink to={getPath('GateLog')}>{t('common.seeAll')}</TextLink>}
    >
      <GateEventTable
        list={list}
        emptyState={
          <EmptyState
            isCompact
            illustration="kiosk"
            title={t('gate.log.emptyTitle')}
            message={t('gate.log.emptyMessage')}
          />
        }
      />
    </Card>
  );
}
