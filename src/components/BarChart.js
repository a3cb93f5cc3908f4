import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';

const PLOT_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const DENSE_BAR_COUNT = 14;

function selectAxisBars(bars) {
  const hasMiddleBar = bars.length % 2 === 1 || bars.length > DENSE_BAR_COUNT;
  const middleBars = hasMiddleBar ? [bars[Math.floor(bars.length / 2)]] : [];
  return [...new Set([bars[0], ...middleBars, bars.at(-1)])];
}

/** Highlights and names the tallest bar, or the one that was last touched. */
export function BarChart({ label, bars, formatValue = String }) {
  const [selectedKey, setSelectedKey] = useState(null);
  if (bars.length === 0) return null;
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const selectedBar =
    bars.find((bar) => bar.key === selectedKey) ?? bars.find((bar) => bar.value === maxValue);
  const describeBar = (bar) => `${bar.label} · ${formatValue(bar.value)}`;
  const description = [label, ...bars.filter((bar) => bar.value > 0).map(describeBar)].join('; ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {maxValue > 0 && (
        <AppText variant="label" color="accentText">
          {describeBar(selectedBar)}
        </AppText>
      )}
      <View style={styles.plot}>
        {bars.map((bar) => (
          <View
            key={bar.key}
            style={styles.column}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => setSelectedKey(bar.key)}
          >
            <View
              style={[
                styles.bar,
                bar === selectedBar && styles.selectedBar,
                bar.value <= 0 && styles.emptyBar,
                { height: Math.max(MIN_BAR_HEIGHT, (bar.value / (maxValue || 1)) * PLOT_HEIGHT) },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={[styles.axis, bars.length <= 3 && styles.shortAxis]}>
        {selectAxisBars(bars).map((bar) => (
          <AppText key={bar.key} variant="caption">
            {bar.label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '76%', maxWidth: 40, borderRadius: 5, backgroundColor: colors.primary },
  selectedBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  shortAxis: { justifyContent: 'space-around' },
});
