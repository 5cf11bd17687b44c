import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Icon, Text, Touchable} from '../components/index.js';

// Five Spanish labels fit a 360 pt screen up to this scale.
const MAX_LABEL_FONT_SCALE = 1.05;

const useNoBadgeCount = () => 0;

export function TabButton({tab, isSelected, onPress}) {
  const {t} = useTranslation();
  const {useBadgeCount = useNoBadgeCount} = tab;
  const count = useBadgeCount();
  const label = t(`navigation.screens.${tab.name}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={label}
      aria-valuetext={count > 0 ? t('navigation.waiting', {count}) : undefined}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.icon}>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={26} color={color} />
        <Badge count={count} style={styles.badge} />
      </View>
      <Text
        variant="smallLabel"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center'},
  icon: {width: 60, alignItems: 'center'},
  badge: {position: 'absolute', top: -3, left: 33},
  label: {fontSize: 11},
});
