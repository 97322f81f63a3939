import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/use-theme';
import type { LocalDate } from '@/types/model';
import { type ChartBar, type ChartLayout, PLOT_BOTTOM } from '@/utils/chart-layout';

export const CHART_HEIGHT = PLOT_BOTTOM + 30;
export const GOAL_LINE_STYLE = { strokeWidth: 1.5, strokeDasharray: [4, 4] };

const MIN_CHECK_WIDTH = 16;
const MIN_HEIGHT_FOR_INNER_MARK = 26;

/** Marks a reached day by shape as well as color: a check, or a dot where the bar is narrow. */
function ReachedMark({ bar, barWidth }: { bar: ChartBar; barWidth: number }): ReactElement {
  const colors = useColors();
  const isInside = bar.height >= MIN_HEIGHT_FOR_INNER_MARK;
  const color = isInside ? colors.highlight : colors.primary;
  const y = PLOT_BOTTOM - (isInside ? 14 : bar.height + 9);

  if (barWidth < MIN_CHECK_WIDTH)
    return <Circle cx={bar.centerX} cy={y} r={barWidth * 0.3} fill={color} />;
  return (
    <Path
      d={`M${bar.centerX - 4.5} ${y}l3 3l6 -6`}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type Props = { layout: ChartLayout; selectedDate: LocalDate; highlightHeight: number };

export function ChartPlot({ layout, selectedDate, highlightHeight }: Props): ReactElement {
  const colors = useColors();
  const { width, barWidth } = layout;
  const highlightWidth = barWidth * 1.5;

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {layout.ticks.map(({ y }) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      {layout.bars.map((bar) => (
        <G key={bar.day.date}>
          {bar.day.date === selectedDate && (
            <Rect
              x={bar.centerX - highlightWidth / 2}
              y={8}
              width={highlightWidth}
              height={highlightHeight - 8}
              rx={Math.min(14, highlightWidth / 2)}
              fill={colors.surfaceTint}
            />
          )}
          <Rect
            x={bar.centerX - barWidth / 2}
            y={PLOT_BOTTOM - bar.height}
            width={barWidth}
            height={bar.height}
            rx={Math.min(10, barWidth / 2, bar.height / 2)}
            fill={bar.day.reached ? colors.progressFill : colors.progressFillMuted}
          />
          {bar.day.reached && <ReachedMark bar={bar} barWidth={barWidth} />}
        </G>
      ))}
      <Path d={layout.goalPath} fill="none" stroke={colors.textPrimary} {...GOAL_LINE_STYLE} />
    </Svg>
  );
}
