import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Month } from '../domain/records';
import { useFormatters } from '../i18n/formatters';
import { useServices } from '../platform/ServicesContext';
import { stateStyles, useTheme } from '../theme';
import { AppText } from './AppText';

const CANVAS_HEIGHT = 118;
const BAR_GAP = 7;

interface MonthBar {
  month: Month;
  value: number;
}

interface MonthBarChartProps {
  /** Names the chart for screen readers. */
  label: string;
  bars: readonly MonthBar[];
  /** Draws a dashed line at this value. */
  goal?: number | null;
  selectedMonth: Month;
  onSelect(month: Month): void;
  /** Gives a bar's value as screen readers say it, such as "52 h". */
  formatValue(value: number): string;
}

export function MonthBarChart({
  label,
  bars,
  goal,
  selectedMonth,
  onSelect,
  formatValue,
}: MonthBarChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { colors } = useTheme();
  const { BarCanvas } = useServices();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(1, goal ?? 0, ...bars.map(bar => bar.value));

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.canvas}>
        {width > 0 && (
          <BarCanvas
            width={width}
            height={CANVAS_HEIGHT}
            gap={BAR_GAP}
            bars={bars.map(({ month, value }) => ({
              ratio: value / maxValue,
              color: month === selectedMonth ? colors.accent : colors.accentMuted,
            }))}
            dashedLine={goal ? { ratio: goal / maxValue, color: colors.textMuted } : undefined}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.columns}>
        {bars.map(({ month, value }) => (
          <Pressable
            key={month}
            role="radio"
            aria-checked={month === selectedMonth}
            aria-label={t('chartBar', {
              month: formatMonth(month, 'monthYear'),
              value: formatValue(value),
            })}
            onPress={() => onSelect(month)}
            style={({ pressed }) => [styles.column, pressed && stateStyles.pressed]}
          >
            <AppText
              variant="caption"
              color={month === selectedMonth ? 'text' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {formatMonth(month, 'monthNarrow')}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  // Each column covers its bar and half of the gap on either side.
  columns: { flexDirection: 'row', marginHorizontal: -BAR_GAP / 2 },
  column: { flex: 1, paddingTop: CANVAS_HEIGHT + 6 },
});
