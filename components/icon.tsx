import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 19, color = 'primary' }: Props): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
