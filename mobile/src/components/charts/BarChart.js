import {View} from 'react-native';
import {useStyles, useTheme} from '../../theme/index.js';
import {Text} from '../display/Text.js';

// Above this count the bars are too narrow for a value and a label each.
const MAX_LABELLED_BAR_COUNT = 14;
const DENSE_LABEL_INTERVAL = 5;
const TEXT_WIDTH = 44;
const TEXT_HEIGHT = 20;

/**
 * Stacked bars, with the first of `series` at the bottom. A bar is `{key, label, values,
 * valueLabel, description}`; screen readers get the descriptions.
 */
export function BarChart({label, series, bars, height = 110}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const getTotal = bar => series.reduce((total, {key}) => total + bar.values[key], 0);
  const maxTotal = Math.max(...bars.map(getTotal)) || 1;
  const isDense = bars.length > MAX_LABELLED_BAR_COUNT;

  const renderText = text => (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={1}
      style={styles.text}
    >
      {text}
    </Text>
  );
  const renderSegments = bar =>
    series
      .filter(({key}) => bar.values[key] > 0)
      .map(({key, tone}) => (
        <View
          key={key}
          style={[
            styles.segment,
            {height: (bar.values[key] / maxTotal) * height, backgroundColor: colors[tone]},
          ]}
        />
      ));

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...bars.map(bar => bar.description)].join('. ')}
      style={styles.chart}
    >
      {bars.map((bar, index) => (
        <View key={bar.key} style={styles.column}>
          <View style={[styles.plot, {height: isDense ? height : height + TEXT_HEIGHT}]}>
            {!isDense && renderText(bar.valueLabel)}
            <View style={styles.bar}>{renderSegments(bar)}</View>
          </View>
          {(!isDense || index % DENSE_LABEL_INTERVAL === 0) && renderText(bar.label)}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({colors, spacing}) => ({
  chart: {flexDirection: 'row', paddingTop: spacing.xs},
  column: {flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs},
  plot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: {
    width: '66%',
    flexDirection: 'column-reverse',
    gap: 1,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  segment: {minHeight: 2},
  text: {width: TEXT_WIDTH, fontSize: 11},
});
