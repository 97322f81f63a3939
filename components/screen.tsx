import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { createThemedStyles } from '@/hooks/use-theme';

/** The background and safe area of a screen that brings its own scrolling list. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.backdrop}>
        <View style={styles.circle} />
      </View>
      {children}
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  return <View style={[screenStyles.column, styles.footer, { paddingBottom }]}>{children}</View>;
}

type Props = {
  children: ReactNode;
  /** Stays above the keyboard. With large text it scrolls, as it would leave no room there. */
  footer?: ReactNode;
};

export function Screen({ children, footer }: Props): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useDeviceState();
  const footerBar = footer && <ScreenFooter>{footer}</ScreenFooter>;
  return (
    <ScreenFrame>
      {/* Android needs the padding too: an edge-to-edge window does not resize for the keyboard. */}
      <KeyboardAvoidingView enabled={Boolean(footer)} behavior="padding" style={styles.body}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            style={[screenStyles.column, styles.content, !footer && screenStyles.snackbarClearance]}
          >
            {children}
          </View>
          {hasLargeText && footerBar}
        </ScrollView>
        {!hasLargeText && footerBar}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

export const screenStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
  },
  snackbarClearance: { paddingBottom: 68 },
});

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -130,
    right: -110,
    width: 320,
    height: 320,
    borderRadius: RADII.pill,
    backgroundColor: colors.backgroundCircle,
  },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
  footer: { gap: SPACING.xs, paddingTop: SPACING.xs },
}));
