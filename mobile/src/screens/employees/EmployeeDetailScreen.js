import {useEmployeeDetail} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ChipList,
  ConfirmationSheet,
  DetailsCard,
  DetailSkeleton,
  ListCard,
  ListRow,
  ProfileCard,
  QueryView,
  Screen,
  SectionHeader,
  StackHeader,
  Text,
} from '../../components/index.js';

export function EmployeeDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {query, employee, details, attendanceRow, faceResetRow, faceReset, access} =
    useEmployeeDetail(route.params.id);
  const editAction = {
    label: t('common.edit'),
    onPress: () => navigation.navigate('EmployeeForm', {employee}),
  };

  return (
    <Screen header={<StackHeader title={t('employees.employee')} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <ProfileCard name={employee.name}>
              <ChipList chips={[...employee.roleChips, employee.statusChip]} justify="center" />
            </ProfileCard>
            <SectionHeader title={t('employees.details')} action={editAction} />
            <DetailsCard details={details} />
            <ListCard>
              <ListRow
                {...attendanceRow}
                onPress={() => navigation.navigate('EmployeeAttendance', {personId: employee.id})}
              />
              {faceResetRow && (
                <ListRow {...faceResetRow} onPress={() => faceReset.open(employee)} />
              )}
            </ListCard>
            <SectionHeader title={t('employees.access')} />
            <Card>
              <Text color="textSecondary">{access.summary}</Text>
              <Button
                label={access.label}
                icon={access.icon}
                tone={access.tone}
                variant="tonal"
                isCompact
                onPress={access.request}
              />
            </Card>
          </>
        )}
      </QueryView>
      <ConfirmationSheet confirmation={access.confirmation} />
      <ConfirmationSheet confirmation={faceReset} />
    </Screen>
  );
}
