import {ActivityIndicator} from 'react-native';
import {Column, Row, Text} from '../../../components/index.js';
import {useAnnouncement} from '../../../hooks/useAnnouncement.js';
import {useStyles, useTheme} from '../../../theme/index.js';

export function CaptureHint({guidance: {title, message, isVerifying}, notice, isLarge, style}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  // The message is left out: the photo count changes faster than it can be spoken.
  useAnnouncement(title);

  return (
    <Column gap="xs" style={style}>
      <Row gap="sm" justify="center">
        {isVerifying && <ActivityIndicator color={colors.success} />}
        <Text variant={isLarge ? 'display' : 'title'} align="center" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {Boolean(notice) && (
        <Text variant="label" color="warning" align="center">
          {notice}
        </Text>
      )}
    </Column>
  );
}

const createStyles = () => ({title: {flexShrink: 1}});
