import {Column, Text} from '../../../components/index.js';
import {useAnnouncement} from '../../../hooks/useAnnouncement.js';
import {useKioskLayout} from './useKioskLayout.js';

export function KioskMessage({title, message, color, align}) {
  const {titleStyle, messageStyle} = useKioskLayout();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Column gap="sm">
      <Text role="heading" variant="display" color={color} align={align} style={titleStyle}>
        {title}
      </Text>
      <Text color={color ?? 'textSecondary'} align={align} style={messageStyle}>
        {message}
      </Text>
    </Column>
  );
}
