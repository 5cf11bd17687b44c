import {usePerson} from '@portico/client/session';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';
import {Avatar} from '../display/Avatar.js';
import {BrandMark} from '../display/BrandMark.js';
import {Text} from '../display/Text.js';
import {HeaderBar} from './HeaderBar.js';
import {NotificationBell} from './NotificationBell.js';

function getGreetingKey(hour) {
  if (hour < 12) return 'mobile.greeting.morning';
  return hour < 19 ? 'mobile.greeting.afternoon' : 'mobile.greeting.evening';
}

export function GreetingHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const person = usePerson();
  const styles = useStyles(createStyles);

  return (
    <HeaderBar>
      <BrandMark />
      <View style={styles.greeting}>
        <Text variant="caption" color="textSecondary">
          {t(getGreetingKey(new Date().getHours()))}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {person.name}
        </Text>
      </View>
      <NotificationBell />
      <Touchable
        accessibilityLabel={t('navigation.screens.Settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={person.name} tone="accent" />
      </Touchable>
    </HeaderBar>
  );
}

const createStyles = ({spacing}) => ({
  greeting: {flex: 1, paddingLeft: spacing.md},
  avatar: {padding: spacing.xs, paddingRight: spacing.sm},
});
