import {Button} from '@mantine/core';
import {useRegularisationDetail} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {ActionButton, ConfirmDialog, Page, QueryView, SplitLayout} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.jsx';
import {RegularisationComparison} from './RegularisationComparison.jsx';

export function RegularisationPage() {
  const {t} = useTranslation();
  const {query, canCancel, cancellation} = useRegularisationDetail(useParams().id);

  const actions = query.data && (
    <>
      <ActionButton
        variant="default"
        label={t('regularisation.detail.viewDay')}
        to={getPath('AttendanceDay', {date: query.data.date})}
      />
      {canCancel && (
        <Button variant="default" c="danger" onClick={() => cancellation.open(query.data)}>
          {t('regularisation.cancel.action')}
        </Button>
      )}
    </>
  );

  return (
    <Page
      title={t('regularisation.detail.title')}
      backTo={getPath('Regularisations')}
      actions={actions}
    >
      <QueryView query={query}>
        {request => (
          <SplitLayout aside={<ApprovalProgress progress={request.progress} />}>
            <RegularisationComparison regularisation={request} />
          </SplitLayout>
        )}
      </QueryView>
      <ConfirmDialog confirmation={cancellation} />
    </Page>
  );
}
