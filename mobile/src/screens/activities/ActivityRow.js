import {useActivityThumbnail} from '@portico/client/activities';
import {Image} from 'react-native';
import {ListRow, Text} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export function ActivityRow({activity, onPress}) {
  const styles = useStyles(createStyles);
  const thumbnail = useActivityThumbnail(activity);
  const {title, note, stampText, offlineText} = activity;
  return (
    <ListRow
      icon="clipboard-text-outline"
      tone="accent"
      title={title}
      subtitle={stampText}
      caption={offlineText}
      trailing={thumbnail && <Image source={{uri: thumbnail}} style={styles.thumbnail} />}
      onPress={onPress}
    >
      {note && <Text numberOfLines={2}>{note}</Text>}
    </ListRow>
  );
}

const createStyles = ({colors, radius}) => ({
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
});
