import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';
import {Text} from '../display/Text.js';
import {Row} from './Row.js';

const ACTION_HIT_SLOP = MIN_TOUCH_TARGET / 4;

export function SectionHeader({title, action}) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" isFlexible>
        {title}
      </Text>
      {action && (
        <Touchable hitSlop={ACTION_HIT_SLOP} onPress={action.onPress}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const createStyles = ({spacing}) => ({
  header: {marginTop: spacing.xs},
});
