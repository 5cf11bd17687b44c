import {StyleSheet, View} from 'react-native';
import {Row, StatusChip, Text} from '../../components/index.js';

/** A chip that does not fit beside the texts wraps below them. */
export function CardHeading({title, subtitle, chip}) {
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {chip && <StatusChip {...chip} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {flexShrink: 1},
});
