import {useNavigation} from '@react-navigation/native';
import {Avatar, ListRow} from '../../components/index.js';

export function HostedVisitRow({visit, caption}) {
  const navigation = useNavigation();
  const {id, visitorName, subtitle, chip} = visit;

  return (
    <ListRow
      leading={<Avatar name={visitorName} />}
      title={visitorName}
      subtitle={subtitle}
      caption={caption}
      chip={chip}
      onPress={() => navigation.navigate('HostedVisitDetail', {id})}
    />
  );
}
