import {joinDetails} from '@portico/client/format';
import {useNavigation} from '@react-navigation/native';
import {Avatar, ChipList, ListRow} from '../../components/index.js';

export function EmployeeRow({employee}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={joinDetails(employee.email, employee.employeeNumber)}
      onPress={() => navigation.navigate('EmployeeDetail', {id: employee.id})}
    >
      <ChipList chips={[...employee.roleChips.slice(-1), employee.statusChip]} />
    </ListRow>
  );
}
