import {formatNumber} from '@portico/client/format';
import {getToneStyle} from '../../theme/cssVariables.js';
import classes from './BarChart.module.css';

// Above this count the bars are too narrow for a value and a label each.
const MAX_LABELLED_BAR_COUNT = 14;

const getValue = (bar, {key}) => bar.values[key] ?? 0;

/** Stacked bars. The first series is at the bottom and gives the default `valueLabel`. */
export function BarChart({label, series, bars, minHeight = 150}) {
  const getTotal = bar => series.reduce((total, entry) => total + getValue(bar, entry), 0);
  const maxTotal = Math.max(...bars.map(getTotal)) || 1;

  function describeBar(bar) {
    if (series.length === 1 && bar.valueLabel) return `${bar.label}: ${bar.valueLabel}`;
    const values = series.map(entry => `${entry.label} ${formatNumber(getValue(bar, entry))}`);
    return `${bar.label}: ${values.join(', ')}`;
  }

  return (
    <div
      className={classes.chart}
      role="group"
      aria-label={label}
      data-dense={bars.length > MAX_LABELLED_BAR_COUNT || undefined}
    >
      {bars.map(bar => (
        <div key={bar.key} className={classes.bar} role="img" title={describeBar(bar)}>
          <div className={classes.stack} style={{'--min-height': `${minHeight}px`}}>
            {series
              .filter(entry => getValue(bar, entry) > 0)
              .map(entry => (
                <div
                  key={entry.key}
                  className={classes.segment}
                  style={{
                    ...getToneStyle(entry.tone),
                    flexGrow: getValue(bar, entry) / maxTotal,
                  }}
                />
              ))}
            <span className={classes.value}>
              {bar.valueLabel ?? formatNumber(getValue(bar, series[0]))}
            </span>
          </div>
          <span className={classes.label}>{bar.label}</span>
        </div>
      ))}
    </div>
  );
}
