import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {securityApi} from './securityApi.js';
import {useDecisionQueue} from './useDecisionQueue.js';

function describeLock(t, {personKind, lockedAt}) {
  return {
    subtitle: joinDetails(t(`security.kinds.${personKind}`), formatRelativeDateTime(lockedAt)),
    decisions: ['unlock'],
  };
}

export function useLockQueue() {
  return useDecisionQueue({
    tab: 'locks',
    endpoint: securityApi.endpoints.listFaceLocks,
    describeItem: describeLock,
  });
}
