import {WEBCAM_STATUSES} from '@portico/domain/face';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {securityApi} from './securityApi.js';
import {describeEmptyTab} from './securityTabs.js';
import {useSecurityDecision} from './useSecurityDecision.js';

const {endpoints} = securityApi;

/** A list of items `{id, name, subtitle, actions}` that wait for an admin's decision. */
function useQueue({tab, endpoint, params, describeItem}) {
  const {t} = useTranslation();
  const {confirmation, createAction} = useSecurityDecision();

  function mapItem(item) {
    // Locks and reset requests are identified by their person.
    const id = item.id ?? item.personId;
    const subject = {id, name: item.personName, attemptId: item.latestAttemptId};
    const {decisions, ...description} = describeItem(t, item);
    const actions = decisions.map(decision => createAction(decision, subject));
    return {...subject, actions, ...description};
  }

  return {
    list: usePagedList(endpoint, params, {mapItem}),
    description: t(`security.descriptions.${tab}`),
    emptyState: describeEmptyTab(t, tab),
    confirmation,
  };
}

function describeLock(t, {personKind, lockedAt}) {
  return {
    subtitle: joinDetails(t(`security.kinds.${personKind}`), formatRelativeDateTime(lockedAt)),
    decisions: ['unlock'],
  };
}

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

const WEBCAM_DECISIONS = {
  pending: ['refuseWebcam', 'allowWebcam'],
  allowed: ['refuseWebcam'],
  refused: ['allowWebcam'],
};

function describeWebcam(t, {label, status, requestedAt}) {
  return {
    subtitle: joinDetails(
      label ?? t('security.unnamedWebcam'),
      formatRelativeDateTime(requestedAt),
    ),
    decisions: WEBCAM_DECISIONS[status],
  };
}

function describeResetRequest(t, {faceStatus, requestedAt}) {
  const statusLabel = t(`face.settings.statuses.${faceStatus}.label`);
  return {
    subtitle: joinDetails(statusLabel, formatRelativeDateTime(requestedAt)),
    decisions: ['refuseReset', 'reset'],
  };
}

export function useLockQueue() {
  return useQueue({tab: 'locks', endpoint: endpoints.listFaceLocks, describeItem: describeLock});
}

export function useDuplicateQueue() {
  return useQueue({
    tab: 'duplicates',
    endpoint: endpoints.listDuplicateFaces,
    describeItem: describeDuplicate,
  });
}

export function useResetQueue() {
  return useQueue({
    tab: 'resets',
    endpoint: endpoints.listResetRequests,
    describeItem: describeResetRequest,
  });
}

export function useWebcamQueue() {
  const {t} = useTranslation();
  const [status, setStatus] = useState('pending');
  const options = WEBCAM_STATUSES.map(value => ({
    value,
    label: t(`security.webcamStatuses.${value}`),
  }));
  const queue = useQueue({
    tab: 'webcams',
    endpoint: endpoints.listWebcams,
    params: {status},
    describeItem: describeWebcam,
  });
  return {...queue, filter: {options, value: status, onChange: setStatus}};
}
