import {View} from 'react-native';
import {useStyles, useTheme} from '../../theme/index.js';
import {Button} from '../buttons/Button.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {TONE_ICONS} from './toneIcons.js';

const BORDER_ALPHA_HEX = '33';

export function Notice({tone = 'primary', icon = TONE_ICONS[tone], title, message, action}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const toneStyle = {
    backgroundColor: colors[`${tone}Tint`],
    borderColor: colors[tone] + BORDER_ALPHA_HEX,
  };

  return (
    <View style={[styles.notice, toneStyle]}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
        {action && (
          <Button variant="outlined" tone={tone} isCompact style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const createStyles = ({spacing, radius}) => ({
  notice: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  texts: {flex: 1},
  action: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
