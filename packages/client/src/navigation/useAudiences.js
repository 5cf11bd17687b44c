import {useMemo} from 'react';
import {useAccountStage, useIsAdmin} from '../session/index.js';

/** The audiences whose screens the account may open, the main one first. */
export function useAudiences() {
  const stage = useAccountStage();
  const isAdmin = useIsAdmin();
  return useMemo(() => {
    if (stage === 'choosePath') return ['onboarding'];
    return stage === 'employee' && isAdmin ? ['employee', 'admin'] : [stage];
  }, [stage, isAdmin]);
}
