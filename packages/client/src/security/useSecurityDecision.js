import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../forms/index.js';
import {securityApi} from './securityApi.js';

const REFUSALS = ['refuseDuplicate', 'refuseWebcam', 'refuseReset'];

/** One confirmation for every decision. `createAction` returns a button that opens it. */
export function useSecurityDecision() {
  const {t} = useTranslation();
  const [decideItem] = securityApi.useDecideSecurityItemMutation();

  const confirmation = useConfirmation({
    describe: ({decision, name, attemptId}) => ({
      attemptId,
      title: t(`security.decisions.${decision}.title`, {name}),
      message: t(`security.decisions.${decision}.message`, {name}),
      confirmLabel: t(`security.decisions.${decision}.label`),
      isDestructive: decision === 'reset' || REFUSALS.includes(decision),
    }),
    async onConfirm({decision, id}) {
      await decideItem({decision, id}).unwrap();
      return decision;
    },
    successMessage: decision => t(`security.decisions.${decision}.done`),
  });

  /** `attemptId` names a failed attempt to show as evidence in the confirmation. */
  function createAction(decision, {id, name, attemptId}) {
    const label = t(`security.decisions.${decision}.label`);
    return {
      label,
      accessibilityLabel: t('security.actionFor', {label, name}),
      isRefusal: REFUSALS.includes(decision),
      run: () => confirmation.open({decision, id, name, attemptId}),
    };
  }

  return {confirmation, createAction};
}

/** The confirmation of an admin's reset of a face. Its `open` takes the employee's `{id, name}`. */
export function useFaceReset() {
  const {confirmation} = useSecurityDecision();
  return {...confirmation, open: ({id, name}) => confirmation.open({decision: 'reset', id, name})};
}
