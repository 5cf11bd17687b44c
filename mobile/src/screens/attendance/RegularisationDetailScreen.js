import {useRegularisationDetail} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  IconButton,
  QueryView,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.js';
import {DaySkeleton} from './DaySkeleton.js';
import {RegularisationComparison} from './RegularisationComparison.js';

export function RegularisationDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {query, canCancel, cancellation} = useRegularisationDetail(route.params.id);
  const dayButton = (
    <IconButton
      icon="calendar-today-outline"
      accessibilityLabel={t('regularisation.detail.viewDay')}
      onPress={() => navigation.navigate('AttendanceDay', {date: query.data.date}, {pop: true})}
    />
  );
  const cancelButton = (
    <Button
      label={t('regularisation.cancel.action')}
      variant="outlined"
      tone="danger"
      onPress={() => cancellation.open(query.data)}
    />
  );

  return (
    <Screen
      header={
        <StackHeader title={t('regularisation.detail.title')} trailing={query.data && dayButton} />
      }
      footer={canCancel && cancelButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<DaySkeleton />}>
        {request => (
          <>
            <RegularisationComparison regularisation={request} />
            <ApprovalProgress progress={request.progress} />
          </>
        )}
      </QueryView>
      <ConfirmationSheet confirmation={cancellation} />
    </Screen>
  );
}
