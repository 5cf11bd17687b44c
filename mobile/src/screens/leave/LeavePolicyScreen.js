import {usePolicyTabs} from '@portico/client/leave';
import {organisationApi} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {
  FloatingButton,
  QueryView,
  Screen,
  StackHeader,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {HolidayList} from './HolidayList.js';
import {LeaveTypeList} from './LeaveTypeList.js';
import {WorkingWeekForm} from './WorkingWeekForm.js';

export function LeavePolicyScreen({navigation}) {
  const {t} = useTranslation();
  const tabs = usePolicyTabs();
  const organisationQuery = organisationApi.useGetOrganisationQuery();
  const isWeekTab = tabs.value === 'week';
  const addButtons = {
    types: (
      <FloatingButton
        label={t('leave.types.add')}
        onPress={() => navigation.navigate('LeaveTypeForm')}
      />
    ),
    holidays: (
      <FloatingButton
        label={t('leave.holidays.add')}
        onPress={() => navigation.navigate('HolidayForm')}
      />
    ),
  };
  const header = (
    <>
      <StackHeader title={t('leave.policy.title')} />
      <Toolbar>
        <UnderlineTabs {...tabs} />
      </Toolbar>
    </>
  );

  return (
    <Screen
      header={header}
      floatingAction={addButtons[tabs.value]}
      isScrollable={isWeekTab}
      isPadded={isWeekTab}
    >
      {tabs.value === 'types' && <LeaveTypeList />}
      {tabs.value === 'holidays' && <HolidayList />}
      {isWeekTab && (
        <QueryView query={organisationQuery}>
          {({workingDays}) => <WorkingWeekForm workingDays={workingDays} />}
        </QueryView>
      )}
    </Screen>
  );
}
