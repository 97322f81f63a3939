import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/amount-field';
import { Section } from '@/components/section';
import { SPACING } from '@/constants/theme';
import { PresetTile } from '@/features/today/preset-tile';
import type { AmountInput } from '@/hooks/use-amount-input';

export function QuickAmountFields({ inputs }: { inputs: AmountInput[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('setup.preview')}>
        <View testID="preset-preview" style={styles.preview}>
          {inputs.map((input, index) => (
            <View key={index} accessible style={styles.tile}>
              <PresetTile amountMl={input.amountMl} />
            </View>
          ))}
        </View>
      </Section>
      {inputs.map((input, index) => (
        <AmountField
          key={index}
          size="compact"
          label={t('settings.quickAmount', { position: index + 1 })}
          input={input}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginBottom: SPACING.xs },
  tile: { flexGrow: 1, minWidth: '30%' },
});
