import {useEmployeeDetail} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {
  ActionButton,
  Card,
  ConfirmDialog,
  DetailsCard,
  ListRow,
  Page,
  ProfileCard,
  QueryView,
  RowList,
  SplitLayout,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {EditEmployeeButton} from './EditEmployeeButton.jsx';
import {EmployeeMonth} from './EmployeeMonth.jsx';

export function EmployeePage() {
  const {t} = useTranslation();
  const {query, employee, details, access, attendanceRow, faceResetRow, faceReset} =
    useEmployeeDetail(useParams().id);

  const aside = (
    <>
      <Card py="sm">
        <RowList>
          <ListRow {...attendanceRow} to={getPath('Attendance', {personId: employee?.id})} />
          {faceResetRow && <ListRow {...faceResetRow} onClick={() => faceReset.open(employee)} />}
        </RowList>
      </Card>
      <Card title={t('employees.access')} description={access.summary}>
        <ActionButton
          variant="light"
          color={access.tone}
          icon={access.icon}
          label={access.label}
          onClick={access.request}
        />
      </Card>
    </>
  );

  return (
    <Page
      title={t('employees.employee')}
      backTo={getPath('Employees')}
      actions={employee && <EditEmployeeButton employee={employee} />}
    >
      <QueryView query={query}>
        {() => (
          <SplitLayout aside={aside}>
            <ProfileCard
              name={employee.name}
              subtitle={employee.email}
              chips={[...employee.roleChips, employee.statusChip]}
            />
            <DetailsCard title={t('employees.details')} details={details} />
          </SplitLayout>
        )}
      </QueryView>
      {employee?.active && <EmployeeMonth personId={employee.id} />}
      <ConfirmDialog confirmation={access.confirmation} />
      <ConfirmDialog confirmation={faceReset} />
    </Page>
  );
}
