import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { joinHangulSyllables } from '@/utils/hangul';

type Props = TextProps & {
  ref?: Ref<Text>;
  variant: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, for numbers that change in place. */
  isTabular?: boolean;
};

export function AppText({
  variant,
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  // Android has no counterpart of the hangul-word strategy and breaks lines between syllables.
  const needsJoiners = Platform.OS === 'android' && typeof children === 'string';
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        variantStyles[variant],
        styles.base,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    >
      {needsJoiners ? joinHangulSyllables(children) : children}
    </Text>
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
