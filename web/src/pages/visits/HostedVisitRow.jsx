import {Avatar, ListRow} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function HostedVisitRow({visit: {id, visitorName, subtitle, chip}, caption}) {
  return (
    <ListRow
      leading={<Avatar name={visitorName} />}
      title={visitorName}
      subtitle={subtitle}
      caption={caption}
      chip={chip}
      to={getPath('HostedVisitDetail', {id})}
    />
  );
}
