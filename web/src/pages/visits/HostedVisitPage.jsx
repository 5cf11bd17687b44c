import {useHostedVisit} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {useParams, useResolvedPath} from 'react-router';
import {ConfirmDialog, Page, QueryView, SplitLayout} from '../../components/index.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.jsx';
import {HostedVisitActions} from './HostedVisitActions.jsx';
import {VisitRequestDetails} from './VisitRequestDetails.jsx';

/** Serves both the host's list and the admin's, and leads back to the one that it is under. */
export function HostedVisitPage() {
  const {t} = useTranslation();
  const {query, ...hostedVisit} = useHostedVisit(useParams().id);
  const {visit, actions} = hostedVisit;
  const listPath = useResolvedPath('..', {relative: 'path'}).pathname;
  const aside = visit && (
    <>
      <HostedVisitActions {...hostedVisit} />
      <ApprovalProgress progress={visit.progress} />
    </>
  );

  return (
    <Page title={t('visits.visit')} subtitle={visit?.timeText} backTo={listPath}>
      <QueryView query={{...query, data: visit}}>
        {() => (
          <SplitLayout aside={aside}>
            <VisitRequestDetails visit={visit} />
          </SplitLayout>
        )}
      </QueryView>
      {actions.map(({name, confirmation}) => (
        <ConfirmDialog key={name} confirmation={confirmation} />
      ))}
    </Page>
  );
}
