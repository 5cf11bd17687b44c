import {Image, Text} from '@mantine/core';
import {useActivityThumbnail} from '@portico/client/activities';
import {ListRow} from '../../components/index.js';

export function ActivityRow({activity, isSelected, onClick}) {
  const thumbnail = useActivityThumbnail(activity);
  const {title, note, stampText, offlineText} = activity;
  return (
    <ListRow
      icon="clipboard-text-outline"
      tone="accent"
      title={title}
      subtitle={stampText}
      caption={offlineText}
      trailing={thumbnail && <Image src={thumbnail} alt="" w={88} h={66} radius="md" />}
      isSelected={isSelected}
      onClick={onClick}
    >
      {note && <Text lineClamp={2}>{note}</Text>}
    </ListRow>
  );
}
