import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

type Shape = { outline: string; water: string };

const CUP: Shape = {
  outline: 'M4.5 8.5h12V14a5 5 0 0 1-5 5h-2a5 5 0 0 1-5-5zM16.5 10H18a2.5 2.5 0 0 1 0 5h-1.6',
  water: 'M4.5 12.5h12V14a5 5 0 0 1-5 5h-2a5 5 0 0 1-5-5z',
};

const GLASS: Shape = {
  outline: 'M6 4h12l-1.5 14.7a2 2 0 0 1-2 1.8h-5a2 2 0 0 1-2-1.8z',
  water: 'M6.6 10h10.8l-.9 8.7a2 2 0 0 1-2 1.8h-5a2 2 0 0 1-2-1.8z',
};

const BOTTLE: Shape = {
  outline: 'M10 2h4v3.5l2.5 3.3V20a2 2 0 0 1-2 2h-5a2 2 0 0 1-2-2V8.8L10 5.5zM10 4.5h4',
  water: 'M7.5 12h9v8a2 2 0 0 1-2 2h-5a2 2 0 0 1-2-2z',
};

function getShape(amountMl: number): Shape {
  if (amountMl < 200) return CUP;
  return amountMl < 450 ? GLASS : BOTTLE;
}

type Props = { amountMl: number; size?: number; color?: ColorName };

export function DrinkIcon({ amountMl, size = 22, color = 'primary' }: Props): ReactElement {
  const colors = useColors();
  const { outline, water } = getShape(amountMl);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={water} fill={colors[color]} fillOpacity={0.4} />
      <Path
        d={outline}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
