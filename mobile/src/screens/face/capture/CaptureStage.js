import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTablet} from '../../../hooks/useIsTablet.js';
import {useStyles} from '../../../theme/index.js';
import {CaptureChecks} from './CaptureChecks.js';
import {CaptureHint} from './CaptureHint.js';
import {CaptureOval} from './CaptureOval.js';

/** Lays the oval, the hint and the checks over the camera preview in `children`. */
export function CaptureStage({header, guidance, notice, children}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const [bodyTop, setBodyTop] = useState(0);
  const [ovalArea, setOvalArea] = useState(null);
  const isTablet = useIsTablet();
  // A phone on its side has no room above and below the oval.
  const isRow = width > height && !isTablet;
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};

  return (
    <View style={styles.stage}>
      <StatusBar barStyle="light-content" />
      {children}
      {ovalArea && (
        <CaptureOval area={{...ovalArea, y: bodyTop + ovalArea.y}} progress={guidance.progress} />
      )}
      <View style={[sideInsets, {paddingTop: insets.top}]}>{header}</View>
      <View
        style={[styles.body, isRow && styles.row, sideInsets, {paddingBottom: insets.bottom}]}
        onLayout={event => setBodyTop(event.nativeEvent.layout.y)}
      >
        <CaptureHint
          guidance={guidance}
          notice={notice}
          isLarge={isTablet}
          style={isRow ? styles.side : styles.top}
        />
        <View
          accessible
          role="progressbar"
          accessibilityLabel={t('face.capture.progress')}
          accessibilityValue={{min: 0, max: 100, now: Math.round(guidance.progress * 100)}}
          style={[styles.ovalArea, isRow && styles.rowOvalArea]}
          onLayout={event => setOvalArea(event.nativeEvent.layout)}
        />
        <CaptureChecks checks={guidance.checks} style={isRow ? styles.side : styles.bottom} />
      </View>
    </View>
  );
}

const createStyles = ({colors, spacing}) => ({
  stage: {flex: 1, backgroundColor: colors.surface},
  body: {flex: 1},
  row: {flexDirection: 'row'},
  top: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  ovalArea: {flex: 1, marginHorizontal: '12%', marginVertical: spacing.lg},
  rowOvalArea: {flex: 1.2, marginHorizontal: 0, marginTop: 0, marginBottom: spacing.xxl},
  bottom: {
    minHeight: '20%',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
  },
  side: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
