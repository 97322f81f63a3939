import { type ReactElement, useEffect, useId, useRef } from 'react';
import {
  createAnimatedComponent,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { DURATIONS_MS } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { buildWavePath, GLASS_SHAPE, getSurfaceY } from '@/utils/glass-shape';

const AnimatedPath = createAnimatedComponent(Path);

type Props = {
  width: number;
  /** The water level, from 0 to 1. */
  progress: number;
  /** The wave plays when this changes, so it also plays on a full glass. */
  totalMl?: number;
};

export function WaterGlass({ width, progress, totalMl }: Props): ReactElement {
  const colors = useColors();
  const clipId = useId();
  const gradientId = useId();
  const level = useSharedValue(progress);
  const phase = useSharedValue(0);
  const animatedTotalMl = useRef(totalMl);

  useEffect(() => {
    level.set(withTiming(progress, { duration: DURATIONS_MS.fill }));
  }, [level, progress]);

  useEffect(() => {
    if (animatedTotalMl.current === totalMl) return;
    animatedTotalMl.current = totalMl;
    const restingPhase = Math.round(phase.get()) + 1;
    phase.set(
      withTiming(restingPhase, { duration: DURATIONS_MS.wave, easing: Easing.out(Easing.cubic) }),
    );
  }, [phase, totalMl]);

  const backWave = useAnimatedProps(() => ({ d: buildWavePath(level.get(), 0.5 - phase.get()) }));
  const frontWave = useAnimatedProps(() => ({ d: buildWavePath(level.get(), phase.get()) }));
  const bubbles = GLASS_SHAPE.bubbles.filter((bubble) => bubble.cy > getSurfaceY(progress) + 10);

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * GLASS_SHAPE.height) / GLASS_SHAPE.width}
      viewBox={`0 0 ${GLASS_SHAPE.width} ${GLASS_SHAPE.height}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={GLASS_SHAPE.outline} />
        </ClipPath>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.waterTop} />
          <Stop offset={1} stopColor={colors.waterBottom} />
        </LinearGradient>
      </Defs>
      <Path d={GLASS_SHAPE.outline} fill={colors.background} />
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath animatedProps={backWave} fill={colors.progressFillMuted} fillOpacity={0.6} />
        <AnimatedPath animatedProps={frontWave} fill={`url(#${gradientId})`} />
      </G>
      {bubbles.map((bubble) => (
        <Circle key={bubble.cy} {...bubble} fill={colors.highlight} fillOpacity={0.5} />
      ))}
      <Path
        d={GLASS_SHAPE.highlight}
        stroke={colors.highlight}
        strokeOpacity={0.55}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path d={GLASS_SHAPE.outline} fill="none" stroke={colors.outline} strokeWidth={2.4} />
    </Svg>
  );
}
