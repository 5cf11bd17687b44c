import {StyleSheet, View} from 'react-native';
import {Column} from '../../../components/index.js';
import {useIsNarrow} from '../../../hooks/useIsNarrow.js';
import {KioskMessage} from './KioskMessage.js';
import {KioskProgress} from './KioskProgress.js';
import {useKioskLayout} from './useKioskLayout.js';

/** A step's `visual` above its texts, or beside them in landscape. */
export function KioskStage({visual, title, message, checkName, children}) {
  const {isLandscape, padding} = useKioskLayout();
  const isNarrow = useIsNarrow();
  const alignment = isLandscape ? 'flex-start' : 'center';
  return (
    <View style={[styles.stage, isLandscape && styles.landscapeStage, {gap: 1.5 * padding}]}>
      {visual}
      <Column
        gap="lg"
        align={alignment}
        style={[styles.texts, isLandscape && styles.landscapeTexts]}
      >
        <KioskMessage title={title} message={message} align={isLandscape ? 'left' : 'center'} />
        {children}
        {checkName && !isNarrow && <KioskProgress checkName={checkName} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {alignItems: 'center', justifyContent: 'center'},
  landscapeStage: {flexDirection: 'row'},
  texts: {width: '100%', maxWidth: 560},
  landscapeTexts: {flex: 1},
});
