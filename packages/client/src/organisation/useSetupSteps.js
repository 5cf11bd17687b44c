import {useTranslation} from 'react-i18next';
import {usePerson} from '../session/index.js';
import {organisationApi} from './organisationApi.js';

const STEPS = [
  {key: 'hasSite', screen: 'Sites', icon: 'map-marker-radius-outline'},
  {key: 'hasEmployee', screen: 'Employees', icon: 'account-plus-outline'},
  {key: 'hasEditedApprovalChain', screen: 'ApprovalChains', icon: 'sitemap-outline'},
  {key: 'hasKiosk', screen: 'Kiosks', icon: 'tablet'},
  {key: 'hasEnrolledFace', screen: 'FaceEnrolment', icon: 'face-recognition'},
];

export function useSetupSteps() {
  const {t} = useTranslation();
  const query = organisationApi.useGetSetupStatusQuery();
  const status = {...query.data, hasEnrolledFace: usePerson()?.faceStatus !== 'none'};

  const steps = STEPS.map(({key, screen, icon}) => ({
    key,
    screen,
    isDone: Boolean(status[key]),
    icon: status[key] ? 'check' : icon,
    tone: status[key] ? 'success' : 'primary',
    title: t(`organisation.setup.steps.${key}.title`),
    subtitle: t(`organisation.setup.steps.${key}.subtitle`),
    chip: status[key] ? {label: t('common.done'), tone: 'success'} : undefined,
  }));
  const doneCount = steps.filter(step => step.isDone).length;
  const isComplete = doneCount === steps.length;

  return {
    query,
    steps,
    isComplete,
    /** True while the organisation lacks a site or an employee. The other steps are optional. */
    needsSetup: Boolean(query.data) && !(status.hasSite && status.hasEmployee),
    doneFraction: doneCount / steps.length,
    progressText: isComplete
      ? t('organisation.setup.complete')
      : t('organisation.setup.progress', {done: doneCount, total: steps.length}),
  };
}
