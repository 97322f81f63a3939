import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { size?: 'small' | 'large'; children: ReactNode };

export function IconTile({ size = 'small', children }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.tile, styles[size]]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceTint },
  small: { width: 34, height: 34, borderRadius: RADII.tile },
  large: { width: 56, height: 56, borderRadius: RADII.card },
}));
