import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {
  Button,
  Card,
  FieldFrame,
  IconDisc,
  Notice,
  Row,
  StatusChip,
  Text,
} from '../../components/index.js';
import {openSystemSettings} from '../../services/permissions.js';
import {useStyles} from '../../theme/index.js';
import {useIdScanner} from './useIdScanner.js';

export function IdScanField({label, field}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {startScan, choosePhoto, isCameraDenied} = useIdScanner(field);

  const scanTarget = (
    <Card
      accessibilityLabel={t('govId.scan.startLabel', {side: label})}
      onPress={startScan}
      style={[styles.target, field.error && styles.invalid]}
    >
      <IconDisc icon="line-scan" tone="primary" size={52} />
      <Text variant="label" color="primary" align="center">
        {t('govId.scan.start')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('govId.scan.hint')}
      </Text>
    </Card>
  );
  const preview = field.value && (
    <Card>
      <Image source={{uri: field.value.previewUri}} resizeMode="contain" style={styles.image} />
      <Row justify="space-between">
        <StatusChip label={t('govId.scan.scanned')} tone="success" icon="check" />
        <Button
          label={t('govId.scan.retake')}
          accessibilityLabel={t('govId.scan.retakeLabel', {side: label})}
          icon="camera-retake-outline"
          variant="text"
          isCompact
          onPress={startScan}
        />
      </Row>
    </Card>
  );
  return (
    <View>
      <FieldFrame label={label} error={field.error}>
        {isCameraDenied && (
          <Notice
            tone="warning"
            icon="camera-off-outline"
            message={t('govId.scan.cameraMessage')}
            action={{label: t('common.openSettings'), onPress: openSystemSettings}}
          />
        )}
        {preview ?? scanTarget}
      </FieldFrame>
      <Button
        label={t('govId.scan.chooseFile')}
        accessibilityLabel={`${t('govId.scan.chooseFile')}: ${label}`}
        icon="image-outline"
        variant="text"
        isCompact
        onPress={choosePhoto}
      />
    </View>
  );
}

const createStyles = ({colors, radius, spacing}) => ({
  target: {
    alignItems: 'center',
    gap: spacing.xs,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  invalid: {borderColor: colors.danger},
  image: {height: 160, borderRadius: radius.control, backgroundColor: colors.neutralTint},
});
