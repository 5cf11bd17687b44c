import {useAccountStage} from '../session/index.js';
import {approvalsApi} from './approvalsApi.js';

/** Undefined until the count has loaded. */
export function usePendingApprovalCount() {
  const skip = useAccountStage() !== 'employee';
  return approvalsApi.useGetApprovalCountsQuery(undefined, {skip}).currentData?.total;
}
