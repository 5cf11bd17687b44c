import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {ScrollView} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';
import {useScrollToSelection} from '../../hooks/useScrollToSelection.js';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';
import {Badge} from '../display/Badge.js';
import {Text} from '../display/Text.js';

export function UnderlineTabs({options, value, onChange}) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const {scrollViewRef, storeLayout} = useScrollToSelection(value);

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
            onLayout={event => storeLayout(option.value, event)}
            style={[styles.tab, isNarrow && styles.narrowTab, isSelected && styles.selectedTab]}
          >
            <Text
              variant={isNarrow ? 'smallLabel' : 'label'}
              color={isSelected ? 'primary' : 'textSecondary'}
            >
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
  narrowTab: {paddingHorizontal: spacing.sm},
  selectedTab: {borderColor: colors.primary},
});
