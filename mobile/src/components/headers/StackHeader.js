import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {IconButton} from '../buttons/IconButton.js';
import {Text} from '../display/Text.js';
import {HeaderBar} from './HeaderBar.js';

const LEADING_BUTTONS = {
  back: {icon: 'chevron-left', labelKey: 'common.back'},
  close: {icon: 'close', labelKey: 'common.close'},
};

export function StackHeader({title, subtitle, leading = 'back', trailing, color}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const leadingButton = LEADING_BUTTONS[leading];

  return (
    <HeaderBar>
      {leadingButton && (
        <IconButton
          icon={leadingButton.icon}
          color={color}
          accessibilityLabel={t(leadingButton.labelKey)}
          onPress={navigation.goBack}
          style={styles.leadingButton}
        />
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text role="heading" variant="heading" color={color} numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color={color ?? 'textSecondary'} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </HeaderBar>
  );
}

const createStyles = ({spacing}) => ({
  leadingButton: {marginLeft: -spacing.md},
  titles: {flex: 1, paddingRight: spacing.sm},
});
