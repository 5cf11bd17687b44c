import {useCurrentBalancesQuery} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {Dialog, ListSkeleton, QueryView} from '../../components/index.js';
import {LeaveFormDialog} from './LeaveFormDialog.jsx';

/** Loads the leave types, then shows the form. */
export function LeaveDialog({onClose, ...formProps}) {
  const {t} = useTranslation();
  const query = useCurrentBalancesQuery();
  if (query.data)
    return <LeaveFormDialog balances={query.data.items} onClose={onClose} {...formProps} />;

  return (
    <Dialog isOpen onClose={onClose} title={t('leave.applyForLeave')}>
      <QueryView query={query} skeleton={<ListSkeleton />} />
    </Dialog>
  );
}
