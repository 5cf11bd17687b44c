import {View} from 'react-native';
import {SyncBar} from '../screens/offline/SyncBar.js';
import {CONTENT_WIDTH_STYLE, useStyles} from '../theme/index.js';
import {TabButton} from './TabButton.js';

export function TabBar({tabs, state, navigation, insets}) {
  const styles = useStyles(createStyles);
  const selectedName = state.routes[state.index].name;

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <SyncBar />
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({colors}) => ({
  bar: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
  tabs: {...CONTENT_WIDTH_STYLE, flexDirection: 'row'},
});
