import {useIdReviewList} from '@portico/client/govIds';
import {useTranslation} from 'react-i18next';
import {DataTable, EmptyState, PersonLabel} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function IdReviewsTab() {
  const {t} = useTranslation();
  const list = useIdReviewList();
  const columns = [
    {
      key: 'visitor',
      header: t('visits.fields.visitor'),
      render: review => <PersonLabel name={review.visitorName} subtitle={review.visitorCompany} />,
    },
    {key: 'document', header: t('govId.review.document'), render: review => review.documentText},
    {key: 'reason', header: t('govId.review.reason'), render: review => review.reasonText},
    {key: 'opened', header: t('govId.review.opened'), render: review => review.openedText},
  ];

  return (
    <DataTable
      label={t('govId.review.listLabel')}
      list={list}
      columns={columns}
      getRowLink={({id}) => getPath('IdReview', {id})}
      emptyState={
        <EmptyState
          illustration="idCard"
          title={t('govId.review.emptyTitle')}
          message={t('govId.review.emptyMessage')}
        />
      }
    />
  );
}
