import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {describeEmptyTab} from './securityTabs.js';
import {useSecurityDecision} from './useSecurityDecision.js';

/** A list of items `{id, name, subtitle, actions}` that wait for an admin's decision. */
export function useDecisionQueue({tab, endpoint, params, describeItem}) {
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
