import {useNavigation} from '@react-navigation/native';
import {Avatar, ListRow} from '../../components/index.js';

export function PersonDayRow({row: {person, date, subtitle, caption, chip}}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={subtitle}
      caption={caption}
      chip={{label: chip.label, tone: chip.tone}}
      onPress={() => navigation.navigate('AttendanceDay', {date, personId: person.id})}
    />
  );
}
