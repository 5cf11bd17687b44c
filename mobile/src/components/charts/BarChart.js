import {View} from 'react-native';
import {useStyles, useTheme} from '../../theme/index.js';
import {Text} from '../display/Text.js';

// Above this count the bars are too narrow for a value and a label each.
const MAX_LABELLED_BAR_COUNT = 14;
const DENSE_LABEL_INTERVAL = 7;
const VALUE_LABEL_HEIGHT = 18;
const TEXT_PROPS = {variant: 'caption', color: 'textSecondary', maxFontSizeMultiplier: 1};

/**
 * Stacked bars, with the first of `series` at the bottom. A bar is `{key, label, values,
 * valueLabel, description}`; screen readers get the descriptions.
 */
export function BarChart({label, series, bars, height = 110}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const getTotal = bar => series.reduce((total, {key}) => total + bar.values[key], 0);
  const scale = height / (Math.max(...bars.map(getTotal)) || 1);
  const isDense = bars.length > MAX_LABELLED_BAR_COUNT;
  const labelInterval = isDense ? DENSE_LABEL_INTERVAL : 1;
  const labelledBars = bars.filter(
    (_bar, index) => index % labelInterval === 0 && index + labelInterval <= bars.length,
  );
  const labelStyle = {width: `${(100 * labelInterval) / bars.length}%`};

  const renderSegments = ({values}) =>
    series
      .filter(({key}) => values[key] > 0)
      .map(({key, tone}) => (
        <View
          key={key}
          style={[styles.segment, {height: values[key] * scale, backgroundColor: colors[tone]}]}
        />
      ));

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...bars.map(bar => bar.description)].join('. ')}
    >
      <View style={[styles.plot, {height: isDense ? height : height + VALUE_LABEL_HEIGHT}]}>
        {bars.map(bar => (
          <View key={bar.key} style={styles.column}>
            {!isDense && (
              <Text {...TEXT_PROPS} numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
                {bar.valueLabel}
              </Text>
            )}
            <View style={styles.bar}>{renderSegments(bar)}</View>
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {labelledBars.map(bar => (
          <Text
            key={bar.key}
            {...TEXT_PROPS}
            align={isDense ? 'left' : 'center'}
            style={[styles.text, labelStyle]}
          >
            {bar.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({colors, spacing}) => ({
  plot: {flexDirection: 'row', alignItems: 'flex-end'},
  column: {flex: 1, alignItems: 'center', gap: 2},
  bar: {
    width: '66%',
    flexDirection: 'column-reverse',
    gap: 1,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  segment: {minHeight: 2},
  axis: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: {fontSize: 11, lineHeight: 14},
});
