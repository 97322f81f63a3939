import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { WaterGlass } from './water-glass';

export function GlassIllustration({ diameter }: { diameter: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: diameter, height: diameter }]}>
      <WaterGlass width={diameter * 0.48} progress={0.72} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTint,
  },
}));
