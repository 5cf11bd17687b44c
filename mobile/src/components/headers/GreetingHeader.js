import {getGreeting} from '@portico/client/attendance';
import {getFirstName} from '@portico/client/format';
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

// In characters. A longer name would be cut off on a small phone.
const MAX_FULL_NAME_LENGTH = 24;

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
          {getGreeting()}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {person.name.length > MAX_FULL_NAME_LENGTH ? getFirstName(person.name) : person.name}
        </Text>
      </View>
      <NotificationBell />
      <Touchable
        accessibilityLabel={t('navigation.screens.Settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={person.name} />
      </Touchable>
    </HeaderBar>
  );
}

const createStyles = ({spacing}) => ({
  greeting: {flex: 1, paddingLeft: spacing.md},
  avatar: {padding: spacing.xs, paddingRight: spacing.sm},
});
