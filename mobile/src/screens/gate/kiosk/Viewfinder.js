import {VIEWFINDER_PATH} from '@portico/client/kiosk';
import {COLORS} from '@portico/client/theme';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

export function Viewfinder({size, children}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('kiosk.scan.camera')}
      style={[styles.viewfinder, {width: size, height: size}]}
    >
      {children}
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={VIEWFINDER_PATH}
          fill="none"
          stroke={COLORS.light.surface}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {overflow: 'hidden', borderRadius: 28, backgroundColor: COLORS.dark.surface},
});
