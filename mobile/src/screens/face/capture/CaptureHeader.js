import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Row, Text} from '../../../components/index.js';
import {useStyles} from '../../../theme/index.js';

export function CaptureHeader({title, stepLabel, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.side}>
        {onClose && (
          <IconButton
            icon="close"
            color="text"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        )}
      </View>
      <Text role="heading" variant="heading" align="center" numberOfLines={2} isFlexible>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>
        {Boolean(stepLabel) && (
          <Text variant="caption" color="textSecondary" align="right">
            {stepLabel}
          </Text>
        )}
      </View>
    </Row>
  );
}

const createStyles = ({spacing}) => ({
  header: {minHeight: 60, paddingHorizontal: spacing.xs},
  side: {width: 72, alignItems: 'flex-start'},
  trailing: {alignItems: 'flex-end', paddingRight: spacing.md},
});
