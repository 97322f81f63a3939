import type { ReactElement } from 'react';
import { Line, Rect, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/use-theme';

import { GOAL_LINE_STYLE } from './chart-plot';

const WIDTH = 210;
const HEIGHT = 116;
const GOAL_HEIGHT = 84;
const BAR_HEIGHTS = [38, 62, 50, 92, 70, 108, 78];

export function ChartIllustration(): ReactElement {
  const colors = useColors();
  const goalY = HEIGHT - GOAL_HEIGHT;
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT + 8}>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={4 + (index * WIDTH) / BAR_HEIGHTS.length}
          y={HEIGHT - height}
          width={22}
          height={height}
          rx={8}
          fill={height >= GOAL_HEIGHT ? colors.progressFillMuted : colors.surfaceTint}
        />
      ))}
      <Line
        x1={0}
        x2={WIDTH}
        y1={goalY}
        y2={goalY}
        stroke={colors.progressFill}
        {...GOAL_LINE_STYLE}
      />
    </Svg>
  );
}
