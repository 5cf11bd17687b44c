import {useEmployeeDirectory} from '@portico/client/employees';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  FilterChips,
  FloatingButton,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  StackHeader,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {EmployeeRow} from './EmployeeRow.js';
import {InvitationRow} from './InvitationRow.js';

export function EmployeesScreen({navigation, route}) {
  const {t} = useTranslation();
  const directory = useEmployeeDirectory();
  const {list, search, tabs, needsFirstEmployee, showsInvitations} = directory;
  const {onChange: selectTab} = tabs;
  const inviteAction = {
    label: t('employees.invite'),
    onPress: () => navigation.navigate('InvitationForm'),
  };
  const openImport = () => navigation.navigate('EmployeeImport');

  // The invitation form and the import return here with the tab that shows their result.
  useEffect(() => {
    if (route.params?.tab === 'invited') selectTab('invited');
  }, [route.params, selectTab]);

  const header = (
    <StackHeader
      title={t('navigation.screens.Employees')}
      subtitle={directory.subtitle}
      trailing={
        <IconButton
          icon="file-upload-outline"
          accessibilityLabel={t('employeeImport.title')}
          onPress={openImport}
        />
      }
    />
  );

  if (needsFirstEmployee) {
    return (
      <Screen header={header}>
        <EmptyState {...directory.firstEmployeeState} action={inviteAction}>
          <Button label={t('employeeImport.action')} variant="text" onPress={openImport} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      floatingAction={<FloatingButton {...inviteAction} />}
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs {...tabs} />
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('common.search')}
          accessibilityHint={t('employees.searchPlaceholder')}
        />
      </Toolbar>
      <PagedList
        list={list}
        header={!showsInvitations && <FilterChips {...directory.roleFilter} />}
        renderItem={item =>
          showsInvitations ? <InvitationRow invitation={item} /> : <EmployeeRow employee={item} />
        }
        emptyState={<EmptyState {...directory.emptyState} />}
      />
    </Screen>
  );
}
