import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { label: string; progress: number; durationMs?: number };

export function ProgressBar({
  label,
  progress,
  durationMs = DURATIONS_MS.fill,
}: Props): ReactElement {
  const styles = useStyles();
  const animatedProgress = useDerivedValue(() => withTiming(progress, { duration: durationMs }));
  // A transform, unlike a width, needs no layout pass per frame.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(animatedProgress.get() - 1) * 100}%` }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTint,
  },
  fill: { height: 10, borderRadius: RADII.pill, backgroundColor: colors.progressFill },
}));
