import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, Icon, Row, StatusChip, Text} from '../../../components/index.js';
import {useStyles} from '../../../theme/index.js';

export function CaptureChecks({checks, style}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column gap="lg" style={style}>
      <Row gap="sm" justify="center" isWrapping>
        {checks.map(({key, accessibilityLabel, ...chip}) => (
          <View key={key} accessible accessibilityLabel={accessibilityLabel}>
            <StatusChip {...chip} />
          </View>
        ))}
      </Row>
      <Row gap="xs" justify="center">
        <Icon name="shield-lock-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('face.capture.encrypted')}
        </Text>
      </Row>
    </Column>
  );
}

const createStyles = () => ({note: {flexShrink: 1}});
