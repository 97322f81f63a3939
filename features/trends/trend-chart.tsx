import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import type { DaySummary, LocalDate } from '@/types/model';
import { computeChartLayout, PLOT_BOTTOM, PLOT_TOP } from '@/utils/chart-layout';

import { CHART_HEIGHT, ChartPlot } from './chart-plot';

const MAX_WEEKDAY_LABEL_COUNT = 7;
const MAX_DATE_LABEL_COUNT = 4;
const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 20;

type Props = { days: DaySummary[]; selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

export function TrendChart({ days, selectedDate, onSelect }: Props): ReactElement {
  const { formatNumber, formatDate, formatDayLabel } = useFormatter();
  const { hasLargeText } = useDeviceState();
  const [plotWidth, setPlotWidth] = useState(0);
  const layout = computeChartLayout(days, plotWidth);

  const hasWeekdayLabels = days.length <= MAX_WEEKDAY_LABEL_COUNT;
  const weekdayPattern = hasLargeText ? 'narrowWeekday' : 'weekday';
  const labelInterval = hasWeekdayLabels ? 1 : Math.ceil(days.length / MAX_DATE_LABEL_COUNT);
  // Counted from the end, so that today always has a label.
  const labelledBars = layout.bars.filter(
    (_, index) => (days.length - 1 - index) % labelInterval === 0,
  );

  const dragGesture = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => {
      const day = days[Math.floor(x / layout.bandWidth)];
      if (day) onSelect(day.date);
    });

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {layout.ticks.map(({ valueMl }) => (
          <View key={valueMl} style={styles.valueLabel}>
            <AppText variant="caption" color="textSubtle">
              {formatNumber(valueMl)}
            </AppText>
          </View>
        ))}
      </View>
      <GestureDetector gesture={dragGesture}>
        <View
          testID="chart-plot"
          style={styles.plot}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <ChartPlot
            layout={layout}
            selectedDate={selectedDate}
            highlightHeight={hasWeekdayLabels ? CHART_HEIGHT : PLOT_BOTTOM + 3}
          />
          {labelledBars.map(({ day, centerX }) => (
            <AppText
              key={day.date}
              aria-hidden
              variant="caption"
              color="textSubtle"
              isCentered
              style={[styles.dateLabel, { left: centerX - LABEL_WIDTH / 2 }]}
            >
              {formatDate(day.date, hasWeekdayLabels ? weekdayPattern : 'numericDate')}
            </AppText>
          ))}
          <View style={styles.touchLayer}>
            {days.map((day) => (
              <Touchable
                key={day.date}
                label={formatDayLabel(day)}
                accessibilityState={{ selected: day.date === selectedDate }}
                style={styles.band}
                onPress={() => onSelect(day.date)}
              />
            ))}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  valueAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_BOTTOM - PLOT_TOP + LABEL_HEIGHT,
    marginTop: PLOT_TOP - LABEL_HEIGHT / 2,
  },
  valueLabel: { height: LABEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1 },
  dateLabel: { position: 'absolute', top: PLOT_BOTTOM + 7, width: LABEL_WIDTH },
  touchLayer: { position: 'absolute', inset: 0, flexDirection: 'row' },
  // A band can be narrower than a touch target; dragging selects precisely.
  band: { flex: 1, minWidth: 0 },
});
