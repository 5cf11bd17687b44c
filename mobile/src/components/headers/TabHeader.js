import {Text} from '../display/Text.js';
import {HeaderBar} from './HeaderBar.js';
import {NotificationBell} from './NotificationBell.js';

export function TabHeader({title, trailing}) {
  return (
    <HeaderBar>
      <Text role="heading" variant="title" isFlexible>
        {title}
      </Text>
      {trailing}
      <NotificationBell />
    </HeaderBar>
  );
}
