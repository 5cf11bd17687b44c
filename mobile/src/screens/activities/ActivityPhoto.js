import {Image} from 'react-native';
import {useStyles} from '../../theme/index.js';

export function ActivityPhoto({uri, label}) {
  const styles = useStyles(createStyles);
  return <Image role="img" alt={label} source={{uri}} resizeMode="contain" style={styles.photo} />;
}

const createStyles = ({colors, radius}) => ({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
});
