import {
  createChainSchema,
  MAX_APPROVAL_LEVELS,
  MAX_APPROVERS_PER_LEVEL,
  RELATIVE_LEVEL_KINDS,
} from '@portico/domain/approvals';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {approvalsApi} from './approvalsApi.js';

// `approvers` is for display, and survives a switch to another kind and back. The schema strips it.
function buildLevelValues({kind, name, approvers}) {
  if (kind !== 'people') return {kind, name: '', approvers, approverIds: []};
  return {kind, name: name ?? '', approvers, approverIds: approvers.map(({id}) => id)};
}

export function useChainForm({subject, levels: savedLevels}) {
  const {t} = useTranslation();
  const [updateChain] = approvalsApi.useUpdateApprovalChainMutation();
  const form = useForm({
    schema: createChainSchema(subject),
    initialValues: {levels: savedLevels.map(buildLevelValues)},
    onSubmit: values => updateChain({subject, ...values}).unwrap(),
    successMessage: t('approvals.chains.wasSaved'),
  });
  const {levels} = form.values;
  const setLevels = nextLevels => form.setValue('levels', nextLevels.map(buildLevelValues));

  function moveLevelUp(index) {
    const nextLevels = [...levels];
    [nextLevels[index - 1], nextLevels[index]] = [levels[index], levels[index - 1]];
    setLevels(nextLevels);
  }

  function describeLevelEditor(level, index) {
    const {kind, approvers, approverIds} = level;
    const changeLevel = changes =>
      setLevels(levels.map(other => (other === level ? {...level, ...changes} : other)));
    const hasApproverError = Boolean(form.getField(`levels[${index}].approverIds`).error);
    return {
      number: index + 1,
      nameField: `levels[${index}].name`,
      kind,
      kindHint: kind === 'people' ? undefined : t(`approvals.chains.kindDescriptions.${kind}`),
      kindOptions: [RELATIVE_LEVEL_KINDS[subject], 'people'].map(value => ({
        value,
        label: t(`approvals.levelKinds.${value}`),
      })),
      approvers,
      approverIds,
      approverError: hasApproverError ? t('approvals.chains.approverRequired') : undefined,
      canAddApprover: approvers.length < MAX_APPROVERS_PER_LEVEL,
      setKind: nextKind => changeLevel({kind: nextKind}),
      addApprover: ({id, name}) =>
        changeLevel({approvers: [...approvers, {id, name, isEligible: true}]}),
      removeApprover: ({id}) =>
        changeLevel({approvers: approvers.filter(other => other.id !== id)}),
      moveUp: index > 0 ? () => moveLevelUp(index) : null,
      remove: levels.length > 1 ? () => setLevels(levels.filter(other => other !== level)) : null,
    };
  }

  return {
    form,
    title: t(`approvals.chains.names.${subject}`),
    levels: levels.map(describeLevelEditor),
    canAddLevel: levels.length < MAX_APPROVAL_LEVELS,
    addLevel: () => setLevels([...levels, {kind: 'people', approvers: []}]),
  };
}
