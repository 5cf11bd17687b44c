import {useDisclosure} from '@mantine/hooks';
import {useEmployeeDirectory} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {useSearchParams} from 'react-router';
import {
  ActionButton,
  Card,
  EmptyState,
  FilterChips,
  Page,
  SearchField,
  Toolbar,
  UnderlineTabs,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {NextSetupStep} from '../organisation/NextSetupStep.jsx';
import {EmployeeTable} from './EmployeeTable.jsx';
import {InvitationDialog} from './InvitationDialog.jsx';
import {InvitationTable} from './InvitationTable.jsx';

export function EmployeesPage() {
  const {t} = useTranslation();
  const [searchParams] = useSearchParams();
  const directory = useEmployeeDirectory(searchParams.get('tab'));
  const [isInviting, inviting] = useDisclosure();
  const {search, tabs, showsInvitations} = directory;
  const Table = showsInvitations ? InvitationTable : EmployeeTable;
  const inviteAction = {
    icon: 'account-plus-outline',
    label: t('employees.invite'),
    onClick: inviting.open,
  };

  return (
    <Page
      title={t('navigation.screens.Employees')}
      subtitle={directory.subtitle}
      actions={
        <>
          <ActionButton
            variant="default"
            icon="tray-arrow-up"
            label={t('employeeImport.action')}
            to={getPath('EmployeeImport')}
          />
          {!directory.needsFirstEmployee && <ActionButton {...inviteAction} />}
        </>
      }
    >
      <NextSetupStep screen="Employees" />
      {directory.needsFirstEmployee && (
        <Card>
          <EmptyState {...directory.firstEmployeeState} action={inviteAction} />
        </Card>
      )}
      <Card pt="sm">
        <UnderlineTabs label={t('common.status')} {...tabs}>
          <Toolbar>
            <SearchField
              value={search.text}
              onChange={search.setText}
              placeholder={t('employees.searchPlaceholder')}
            />
            {!showsInvitations && (
              <FilterChips label={t('employees.fields.role')} {...directory.roleFilter} />
            )}
          </Toolbar>
          <Table list={directory.list} emptyState={<EmptyState {...directory.emptyState} />} />
        </UnderlineTabs>
      </Card>
      <InvitationDialog
        isOpen={isInviting}
        onClose={inviting.close}
        onInvited={() => tabs.onChange('invited')}
      />
    </Page>
  );
}
