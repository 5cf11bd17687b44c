import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatNumber} from '../format/index.js';
import {useSearch} from '../forms/index.js';
import {organisationApi} from '../organisation/organisationApi.js';
import {describeEmployee, describeInvitation, getRoleOptions} from './describeEmployee.js';
import {employeesApi} from './employeesApi.js';

const TABS = ['active', 'invited', 'deactivated'];

function describeEmptyTab(tab, t) {
  return {
    illustration: tab === 'invited' ? 'mail' : 'people',
    title: t(`employees.empty.${tab}.title`),
    message: t(`employees.empty.${tab}.message`),
  };
}

/** The Employees screen. `list` holds invitations on the 'invited' tab and employees otherwise. */
export function useEmployeeDirectory(initialTab) {
  const {t} = useTranslation();
  const search = useSearch();
  const [tab, setTab] = useState(TABS.includes(initialTab) ? initialTab : 'active');
  const [role, setRole] = useState('');
  const {data: setup} = organisationApi.useGetSetupStatusQuery();
  const showsInvitations = tab === 'invited';
  const isFiltered = search.term !== '' || (role !== '' && !showsInvitations);

  const employees = usePagedList(
    employeesApi.endpoints.listEmployees,
    {search: search.term, role, active: tab === 'active'},
    {skip: showsInvitations, mapItem: describeEmployee, keepPreviousItems: isFiltered},
  );
  const invitations = usePagedList(
    employeesApi.endpoints.listInvitations,
    {search: search.term},
    {skip: !showsInvitations, mapItem: describeInvitation, keepPreviousItems: isFiltered},
  );

  const count = setup?.activeEmployeeCount;
  return {
    subtitle: setup && t('employees.activeCount', {count, countText: formatNumber(count)}),
    /** True while the admin is alone and has invited nobody. */
    needsFirstEmployee: setup?.hasEmployee === false,
    firstEmployeeState: describeEmptyTab('active', t),
    search,
    tabs: {
      options: TABS.map(value => ({value, label: t(`employees.tabs.${value}`)})),
      value: tab,
      onChange: setTab,
    },
    roleFilter: {
      options: [{value: '', label: t('common.all')}, ...getRoleOptions()],
      value: role,
      onChange: setRole,
    },
    showsInvitations,
    list: showsInvitations ? invitations : employees,
    emptyState: isFiltered
      ? {
          illustration: 'search',
          title: t('common.noResults'),
          message: t('common.noResultsMessage'),
        }
      : describeEmptyTab(tab, t),
  };
}
