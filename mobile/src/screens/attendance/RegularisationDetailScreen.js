import {useRegularisationDetail} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  DetailSkeleton,
  QueryView,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.js';
import {RegularisationComparison} from './RegularisationComparison.js';

export function RegularisationDetailScreen({route}) {
  const {t} = useTranslation();
  const {query, canCancel, cancellation} = useRegularisationDetail(route.params.id);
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
      header={<StackHeader title={t('regularisation.detail.title')} />}
      footer={canCancel && cancelButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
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
