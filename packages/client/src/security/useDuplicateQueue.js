import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {securityApi} from './securityApi.js';
import {useDecisionQueue} from './useDecisionQueue.js';

function describeDuplicate(t, duplicate) {
  const originalName = duplicate.originalPersonName ?? t('common.deletedPerson');
  const resemblance = t('security.resemblance', {score: Math.floor(duplicate.matchScore * 100)});
  const placeholder = t('security.noPortrait');
  return {
    subtitle: joinDetails(resemblance, formatRelativeDateTime(duplicate.enrolledAt)),
    photos: [
      {uri: duplicate.portrait, label: t('security.newEnrolment'), placeholder},
      {uri: duplicate.originalPortrait, label: originalName, placeholder},
    ],
    decisions: ['refuseDuplicate', 'allowDuplicate'],
  };
}

export function useDuplicateQueue() {
  return useDecisionQueue({
    tab: 'duplicates',
    endpoint: securityApi.endpoints.listDuplicateFaces,
    describeItem: describeDuplicate,
  });
}
