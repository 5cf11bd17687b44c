import {organisationApi} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {Card, ListSkeleton, Page, QueryView, SplitLayout} from '../../components/index.js';
import {HolidaysCard} from './HolidaysCard.jsx';
import {LeaveTypesCard} from './LeaveTypesCard.jsx';
import {WorkingWeekForm} from './WorkingWeekForm.jsx';

export function LeavePolicyPage() {
  const {t} = useTranslation();
  const organisationQuery = organisationApi.useGetOrganisationQuery();
  return (
    <Page title={t('leave.policy.title')} subtitle={t('leave.policy.subtitle')}>
      <SplitLayout aside={<HolidaysCard />}>
        <LeaveTypesCard />
        <Card title={t('leave.policy.tabs.week')}>
          <QueryView query={organisationQuery} skeleton={<ListSkeleton rowCount={2} />}>
            {({workingDays}) => <WorkingWeekForm workingDays={workingDays} />}
          </QueryView>
        </Card>
      </SplitLayout>
    </Page>
  );
}
