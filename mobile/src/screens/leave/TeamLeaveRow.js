import {Avatar, ListRow} from '../../components/index.js';

export function TeamLeaveRow({leave: {name, datesText}}) {
  return <ListRow leading={<Avatar name={name} />} title={name} subtitle={datesText} />;
}
