import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {useEffect, useRef, useState} from 'react';
import {ScrollView} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';
import {Badge} from '../display/Badge.js';
import {Text} from '../display/Text.js';

// Leaves part of the previous tab visible when the selected one scrolls into view.
const SCROLL_MARGIN = 64;

export function UnderlineTabs({options, value, onChange}) {
  const styles = useStyles(createStyles);
  const scrollViewRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({x: Math.max(selectedOffset - SCROLL_MARGIN, 0)});
  }, [selectedOffset]);

  function storeOffset(tabValue, offset) {
    setTabOffsets(offsets => ({...offsets, [tabValue]: offset}));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={event => storeOffset(option.value, event.nativeEvent.layout.x)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
              {option.label}
            </Text>
            <Badge count={option.count} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({colors, spacing}) => ({
  scrollView: {flexGrow: 0, flexShrink: 0},
  tabs: {flexGrow: 1},
  tab: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selectedTab: {borderColor: colors.primary},
});
