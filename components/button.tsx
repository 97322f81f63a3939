import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  destructive: 'onPrimary',
  destructiveOutline: 'error',
} satisfies Record<string, ColorName>;

type Props = { label: string; variant?: keyof typeof LABEL_COLORS; onPress: () => void };

export function Button({ label, variant = 'primary', onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.button, styles[variant]]} onPress={onPress}>
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'button'}
        color={LABEL_COLORS[variant]}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Two buttons side by side, or stacked where their labels do not fit. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.pairColumn}>{children[0]}</View>
      <View style={styles.pairColumn}>{children[1]}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceTint },
  text: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: 0 },
  destructive: { backgroundColor: colors.error },
  destructiveOutline: { backgroundColor: colors.surface, boxShadow: `0 0 0 1px ${colors.border}` },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  pairColumn: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
}));
