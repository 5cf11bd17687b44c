import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, View} from 'react-native';
import {IconButton} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export function ScanViewer({uri, label}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [isZoomed, setIsZoomed] = useState(false);
  const image = (
    <Image
      accessible
      accessibilityLabel={label}
      source={{uri}}
      resizeMode="contain"
      style={isZoomed ? styles.zoomedImage : styles.fittedImage}
    />
  );

  return (
    <View style={styles.frame}>
      {isZoomed ? <ScrollView horizontal>{image}</ScrollView> : image}
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        accessibilityLabel={t(isZoomed ? 'govId.review.zoomOut' : 'govId.review.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.zoomButton}
      />
    </View>
  );
}

const createStyles = ({colors, radius, spacing}) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.neutralTint,
  },
  fittedImage: {width: '100%', aspectRatio: 1.5},
  zoomedImage: {width: 900, height: 600},
  zoomButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
