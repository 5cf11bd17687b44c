import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {securityApi} from './securityApi.js';
import {useDecisionQueue} from './useDecisionQueue.js';

function describeResetRequest(t, {faceStatus, requestedAt}) {
  const statusLabel = t(`face.settings.statuses.${faceStatus}.label`);
  return {
    subtitle: joinDetails(statusLabel, formatRelativeDateTime(requestedAt)),
    decisions: ['refuseReset', 'reset'],
  };
}

export function useResetQueue() {
  return useDecisionQueue({
    tab: 'resets',
    endpoint: securityApi.endpoints.listResetRequests,
    describeItem: describeResetRequest,
  });
}
