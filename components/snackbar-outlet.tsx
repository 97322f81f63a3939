import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { UNDO_TIMEOUT_MS } from '@/constants/limits';
import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useObservable } from '@/hooks/use-observable';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { screenStyles } from './screen';
import { Touchable } from './touchable';

const ENTERING_ANIMATION = FadeInDown.duration(DURATIONS_MS.short);

/** `bottomOffset` is the height of the controls that the snackbar must not cover. */
export function SnackbarOutlet({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const styles = useStyles();
  const { device } = useServices();
  const { hasLargeText } = useDeviceState();
  const snackbar = useSnackbar();
  const latestMessage = useObservable(snackbar);
  // Deferred, so that it does not delay the total that the same tap changes.
  const message = useDeferredValue(latestMessage);

  useEffect(() => {
    if (!latestMessage) return;
    device.announceText(latestMessage.text);
    const timer = setTimeout(() => snackbar.setValue(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, snackbar, latestMessage]);

  if (!message) return null;
  return (
    <View style={[screenStyles.column, styles.anchor, { bottom: bottomOffset + SPACING.xs }]}>
      <Animated.View
        role="alert"
        entering={ENTERING_ANIMATION}
        style={[styles.snackbar, hasLargeText && styles.stacked]}
      >
        {message.isError && !hasLargeText && <Icon name="alert-circle" color="background" />}
        <AppText variant="body" color="background" style={styles.text}>
          {message.text}
        </AppText>
        {message.action && (
          <Touchable {...message.action} style={styles.action}>
            <AppText variant="bodyStrong" color="background">
              {message.action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    borderRadius: 18,
    backgroundColor: colors.textPrimary,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  text: { flexGrow: 1, paddingVertical: SPACING.xs },
  action: { alignItems: 'flex-end', marginRight: -SPACING.md, paddingHorizontal: SPACING.md },
}));
