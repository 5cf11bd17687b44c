import {useNavigation} from '@react-navigation/native';
import {Button, PermissionPrompt, Screen} from '../../components/index.js';
import {OutcomeView} from '../face/OutcomeView.js';

export function MarkRefusal({header, refusal, onRetry, onClose}) {
  const navigation = useNavigation();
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
  return (
    <Screen
      header={header}
      footer={<Button label={refusal.actionLabel} onPress={handlers[refusal.nextAction]} />}
    >
      <OutcomeView outcome={refusal} />
    </Screen>
  );
}
