import {useNavigation} from '@react-navigation/native';
import {Avatar, ListRow, Row, StatusChip} from '../../components/index.js';

export function PersonMonthRow({row: {person, workedText, counts}, month}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={workedText}
      onPress={() => navigation.navigate('EmployeeAttendance', {personId: person.id, month})}
    >
      <Row gap="xs" isWrapping>
        {counts
          .filter(({count}) => count > 0)
          .map(({status, tone, text}) => (
            <StatusChip key={status} tone={tone} label={text} />
          ))}
      </Row>
    </ListRow>
  );
}
