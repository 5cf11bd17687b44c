import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {Row} from '../layout/Row.js';

/** A value that does not fit beside its label wraps below it. */
export function DetailRow({icon, label, value}) {
  const styles = useStyles(createStyles);
  return (
    <Row accessible align="flex-start">
      {icon && <Icon name={icon} size={22} color="textSecondary" />}
      <View style={styles.texts}>
        <Text color="textSecondary" style={styles.text}>
          {label}
        </Text>
        <Text variant="label" style={styles.text}>
          {value}
        </Text>
      </View>
    </Row>
  );
}

const createStyles = ({spacing}) => ({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1},
});
