import {useCurrentBalancesQuery} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {FormSkeleton, QueryView, Screen, StackHeader} from '../../components/index.js';
import {LeaveForm} from './LeaveForm.js';

export function LeaveFormScreen({route}) {
  const {t} = useTranslation();
  const query = useCurrentBalancesQuery();
  if (query.data) return <LeaveForm balances={query.data.items} {...route.params} />;

  return (
    <Screen header={<StackHeader title={t('leave.applyForLeave')} />}>
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
