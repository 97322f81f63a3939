import type { DaySummary } from '@/types/model';

export const PLOT_TOP = 18;
export const PLOT_BOTTOM = 194;

const MAX_INTERVAL_COUNT = 4;
const TICK_MULTIPLIERS = [1, 2, 2.5, 5];
const MAX_BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 4;

export type ChartBar = { day: DaySummary; centerX: number; height: number };

export type ChartLayout = {
  width: number;
  /** The width of one day: its bar plus the gap. */
  bandWidth: number;
  barWidth: number;
  bars: ChartBar[];
  ticks: { valueMl: number; y: number }[];
  /** An SVG path that steps where the goal changed. */
  goalPath: string;
};

/** Returns a round interval that covers `maxValue` in at most MAX_INTERVAL_COUNT steps. */
function getTickInterval(maxValue: number): number {
  const minimumInterval = maxValue / MAX_INTERVAL_COUNT;
  const powerOfTen = 10 ** Math.floor(Math.log10(minimumInterval));
  const candidates = TICK_MULTIPLIERS.map((multiplier) => multiplier * powerOfTen);
  return candidates.find((interval) => interval >= minimumInterval) ?? 10 * powerOfTen;
}

export function computeChartLayout(days: DaySummary[], width: number): ChartLayout {
  const maxValueMl = Math.max(...days.flatMap((day) => [day.totalMl, day.goalMl]));
  const tickInterval = getTickInterval(maxValueMl);
  const intervalCount = Math.ceil(maxValueMl / tickInterval);
  const getHeight = (valueMl: number): number =>
    (valueMl / (tickInterval * intervalCount)) * (PLOT_BOTTOM - PLOT_TOP);
  const bandWidth = width / days.length;

  const goalSegments = days.map((day, index) => {
    const y = PLOT_BOTTOM - getHeight(day.goalMl);
    return `${index === 0 ? `M0 ${y}` : `V${y}`}H${(index + 1) * bandWidth}`;
  });

  return {
    width,
    bandWidth,
    barWidth: Math.min(MAX_BAR_WIDTH, bandWidth * 0.66),
    bars: days.map((day, index) => ({
      day,
      centerX: (index + 0.5) * bandWidth,
      height: Math.max(MIN_BAR_HEIGHT, getHeight(day.totalMl)),
    })),
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => ({
      valueMl: index * tickInterval,
      y: PLOT_BOTTOM - getHeight(index * tickInterval),
    })),
    goalPath: goalSegments.join(''),
  };
}
