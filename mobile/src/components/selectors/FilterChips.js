import {ScrollView} from 'react-native';
import {useScrollToSelection} from '../../hooks/useScrollToSelection.js';
import {useStyles} from '../../theme/index.js';
import {Chip} from './Chip.js';

export function FilterChips({options, value, onChange}) {
  const styles = useStyles(createStyles);
  const {scrollViewRef, storeLayout} = useScrollToSelection(value);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event => storeLayout(option.value, event)}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = ({spacing}) => ({
  // The negative margin lets the chips scroll to the edges of the screen.
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
