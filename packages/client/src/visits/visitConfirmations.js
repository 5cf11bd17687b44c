import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../forms/index.js';
import {usePerson} from '../session/index.js';
import {visitsApi} from './visitsApi.js';

// Each confirmation opens with `{id, visitorName}`.

function useVisitConfirmation(textsKey, sendAction, {isDestructive = false} = {}) {
  const {t} = useTranslation();
  const audience = usePerson().kind === 'visitor' ? 'own' : 'hosted';
  const prefix = `visits.${audience}.${textsKey}`;
  return useConfirmation({
    describe: ({visitorName: name}) => ({
      title: t(`${prefix}.title`, {name}),
      message: t(`${prefix}.message`, {name}),
      confirmLabel: t(`visits.actions.${textsKey}`),
      cancelLabel: t('common.notNow'),
    }),
    onConfirm: ({id}) => sendAction({id}).unwrap(),
    successMessage: t(`${prefix}.done`),
    isDestructive,
  });
}

export function useVisitCancellation() {
  const [cancelVisit] = visitsApi.useCancelVisitMutation();
  return useVisitConfirmation('cancel', cancelVisit, {isDestructive: true});
}

export function useVisitCheckOut() {
  const [checkOutVisit] = visitsApi.useCheckOutVisitMutation();
  return useVisitConfirmation('checkOut', checkOutVisit);
}

export function useVisitClosing() {
  const [closeVisit] = visitsApi.useCloseVisitMutation();
  return useVisitConfirmation('close', closeVisit);
}
