import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';

export function Divider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = ({colors}) => ({
  divider: {height: 1, alignSelf: 'stretch', backgroundColor: colors.border},
});
