import {useEmployeeDetail} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {
  ActionButton,
  Card,
  ConfirmDialog,
  DetailRow,
  Page,
  ProfileCard,
  QueryView,
  SplitLayout,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {EditEmployeeButton} from './EditEmployeeButton.jsx';

export function EmployeePage() {
  const {t} = useTranslation();
  const {query, employee, details, access} = useEmployeeDetail(useParams().id);

  const accessCard = (
    <Card title={t('employees.access')} description={access.summary}>
      <ActionButton
        variant="light"
        color={access.tone}
        icon={access.icon}
        label={access.label}
        onClick={access.request}
      />
    </Card>
  );

  return (
    <Page
      title={t('employees.employee')}
      backTo={getPath('Employees')}
      actions={employee && <EditEmployeeButton employee={employee} />}
    >
      <QueryView query={query}>
        {() => (
          <SplitLayout aside={accessCard}>
            <ProfileCard
              name={employee.name}
              subtitle={employee.email}
              chips={[...employee.roleChips, employee.statusChip]}
            />
            <Card title={t('employees.details')}>
              {details.map(detail => (
                <DetailRow key={detail.label} {...detail} />
              ))}
            </Card>
          </SplitLayout>
        )}
      </QueryView>
      <ConfirmDialog confirmation={access.confirmation} />
    </Page>
  );
}
