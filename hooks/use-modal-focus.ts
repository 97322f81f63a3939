import { type RefObject, useEffect, useRef } from 'react';
import type { HostInstance, Text } from 'react-native';

import { useServices } from './use-services';

type ViewRef = RefObject<HostInstance | null>;

// React Native cannot report which view has screen reader focus, so the last press stands for it.
// It is a property because React Compiler treats a module variable as constant.
const lastPress: { viewRef: ViewRef | null } = { viewRef: null };

export function recordPressedView(viewRef: ViewRef): void {
  lastPress.viewRef = viewRef;
}

type ModalFocus = { titleRef: RefObject<Text | null>; focusTitle: () => void };

/** On unmount, returns screen reader focus to the control that opened the modal. */
export function useModalFocus(): ModalFocus {
  const { device } = useServices();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    const openerRef = lastPress.viewRef;
    return () => {
      if (openerRef?.current) device.moveAccessibilityFocus(openerRef.current);
    };
  }, [device]);

  function focusTitle(): void {
    if (titleRef.current) device.moveAccessibilityFocus(titleRef.current);
  }

  return { titleRef, focusTitle };
}
