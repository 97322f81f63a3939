import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES } from '@/constants/theme';
import type { AmountInput } from '@/hooks/use-amount-input';
import { useDeviceState } from '@/hooks/use-device-state';
import { useColors } from '@/hooks/use-theme';

import { useStyles } from './amount-field.styles';
import { AppText } from './app-text';
import { Card } from './card';
import { ErrorText } from './error-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** The number of characters that fit between the steppers at the largest type size. */
const MAX_LARGE_TEXT_LENGTH = 4;

type Props = { label: string; input: AmountInput; size?: 'compact' | 'regular' | 'large' };

export function AmountField({ label, input, size = 'regular' }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { isSmallScreen, hasLargeText } = useDeviceState();
  const [isFocused, setIsFocused] = useState(false);
  const isCompact = size === 'compact' || isSmallScreen || hasLargeText;
  const variant = isCompact || input.text.length > MAX_LARGE_TEXT_LENGTH ? 'statistic' : 'total';

  return (
    <View style={styles.container}>
      <Card
        radius={isCompact ? 'card' : 'hero'}
        style={[
          styles.card,
          styles[isCompact ? 'compact' : size],
          isFocused && styles.focused,
          input.hasError && styles.invalid,
        ]}
      >
        <Touchable
          label={t('amountField.decrease', { label })}
          style={styles.stepper}
          onPress={() => input.stepAmount(-1)}
        >
          <Icon name="remove-outline" size={24} />
        </Touchable>
        <View style={styles.value}>
          <View style={styles.inputFrame}>
            {/* An invisible copy of the text sizes the input, which keeps the unit beside it. */}
            <AppText aria-hidden variant={variant} numberOfLines={1} isTabular style={styles.sizer}>
              {input.text || '0'}
            </AppText>
            <TextInput
              aria-label={label}
              value={input.text}
              onChangeText={input.setText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              inputMode="numeric"
              // On iOS, whose number pad has no return key, this adds a toolbar with Done.
              enterKeyHint="done"
              selectTextOnFocus
              placeholder="0"
              placeholderTextColor={colors.outline}
              cursorColor={colors.primary}
              maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
              style={[TEXT_STYLES[variant], styles.input]}
            />
          </View>
          <AppText
            variant={variant === 'total' ? 'button' : 'compactStrong'}
            color="textSubtle"
            style={[styles.unit, variant === 'total' && styles.largeUnit]}
          >
            {t('common.unit')}
          </AppText>
        </View>
        <Touchable
          label={t('amountField.increase', { label })}
          style={styles.stepper}
          onPress={() => input.stepAmount(1)}
        >
          <Icon name="add-outline" size={24} />
        </Touchable>
      </Card>
      {input.hasError && <ErrorText text={t('amountField.rangeError', input.range)} />}
    </View>
  );
}
