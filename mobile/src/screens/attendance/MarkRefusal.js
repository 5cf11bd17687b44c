import {useIsAdmin} from '@portico/client/session';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, PermissionPrompt, Screen} from '../../components/index.js';
import {OutcomeView} from '../face/OutcomeView.js';

export function MarkRefusal({header, refusal, onRetry, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  if (refusal.code === 'LOCATION_DENIED') {
    return (
      <Screen header={header}>
        <PermissionPrompt permission="location" message={refusal.message} onRetry={onRetry} />
      </Screen>
    );
  }

  const handlers = {
    retry: onRetry,
    close: onClose,
    enrol: () => navigation.replace('FaceEnrolment'),
  };
  const action =
    refusal.hasNoSite && isAdmin
      ? {label: t('sites.add'), onPress: () => navigation.replace('SiteForm')}
      : {label: refusal.actionLabel, onPress: handlers[refusal.nextAction]};

  return (
    <Screen header={header} footer={<Button {...action} />}>
      <OutcomeView outcome={refusal} />
    </Screen>
  );
}
