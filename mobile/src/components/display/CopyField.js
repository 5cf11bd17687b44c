import Clipboard from '@react-native-clipboard/clipboard';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {IconButton} from '../buttons/IconButton.js';
import {showToast} from '../feedback/showToast.js';
import {Row} from '../layout/Row.js';
import {Text} from './Text.js';

export function CopyField({label, value, isProminent = false}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  function copyValue() {
    Clipboard.setString(value);
    showToast(t('common.copied'));
  }

  return (
    <Row gap="xs" style={styles.field}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text
          selectable
          variant={isProminent ? 'display' : 'label'}
          style={isProminent && styles.prominent}
        >
          {value}
        </Text>
      </View>
      <IconButton
        icon="content-copy"
        color="primary"
        accessibilityLabel={`${t('common.copy')}: ${label}`}
        onPress={copyValue}
      />
    </Row>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  field: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  texts: {flex: 1},
  prominent: {color: colors.primary, letterSpacing: 4},
});
