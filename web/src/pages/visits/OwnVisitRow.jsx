import {joinDetails} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {ActionButton, ListRow} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function OwnVisitRow({visit}) {
  const {t} = useTranslation();
  const {id} = visit;

  return (
    <ListRow
      icon={visit.icon}
      tone={visit.tone}
      title={visit.organisationName}
      subtitle={visit.timeText}
      caption={joinDetails(visit.meetingText, visit.siteName)}
      chip={visit.chip}
      to={getPath('VisitDetail', {id})}
    >
      {visit.qrPayload && (
        <ActionButton
          variant="light"
          icon="qrcode"
          label={t('visits.actions.showCard')}
          to={getPath('VisitCard', {id})}
        />
      )}
    </ListRow>
  );
}
