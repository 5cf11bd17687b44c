import {useTranslation} from 'react-i18next';
import {ActionButton, Card, StatusChip} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {ManualCheckInButton} from '../gate/ManualCheckInButton.jsx';
import {BlockButton} from './BlockButton.jsx';

export function HostedVisitActions({visit, actions, phoneUrl, canDecide, canBlock}) {
  const {t} = useTranslation();

  return (
    <Card title={t('common.status')} action={<StatusChip {...visit.chip} />}>
      {canDecide && (
        <ActionButton
          label={t('visits.actions.decide')}
          to={getPath('ApprovalDetail', {subject: 'visit', id: visit.id})}
        />
      )}
      <ManualCheckInButton visit={visit} />
      {phoneUrl && (
        <ActionButton
          component="a"
          href={phoneUrl}
          variant="default"
          icon="phone-outline"
          label={`${t('visits.actions.call')} ${visit.visitorPhone}`}
        />
      )}
      {actions
        .filter(action => action.isAvailable)
        .map(({name, icon, tone, confirmation}) => (
          <ActionButton
            key={name}
            variant="light"
            color={tone}
            icon={icon}
            label={t(`visits.actions.${name}`)}
            onClick={() => confirmation.open(visit)}
          />
        ))}
      {canBlock && <BlockButton visit={visit} />}
    </Card>
  );
}
