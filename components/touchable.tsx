import { type ReactElement, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { recordPressedView } from '@/hooks/use-modal-focus';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** The base of every control: it has a name, a role, a minimum size and a pressed state. */
export function Touchable({ label, style, onPress, ...pressableProps }: Props): ReactElement {
  const viewRef = useRef<View>(null);
  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={() => {
        recordPressedView(viewRef);
        onPress();
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
