import { useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/constants/theme';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) };

type Options = { isOpen: boolean; onTransitionEnd: () => void; onDragDismiss: () => void };

type SheetAnimation = {
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  sheetStyle: AnimatedStyle<ViewStyle>;
};

export function useSheetAnimation({
  isOpen,
  onTransitionEnd,
  onDragDismiss,
}: Options): SheetAnimation {
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const endTransition = useEffectEvent(onTransitionEnd);

  useEffect(() => {
    const reportEnd = (): void => endTransition();
    visibility.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(reportEnd);
      }),
    );
  }, [isOpen, visibility]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, { duration: DURATIONS_MS.medium }));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
        scheduleOnRN(onDragDismiss);
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - visibility.get()) * 100}%` },
      { translateY: dragOffset.get() },
    ],
  }));
  return { dragGesture, scrimStyle, sheetStyle };
}
