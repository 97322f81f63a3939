import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ChipButton } from '@/components/chip';
import { WrappingRow } from '@/components/wrapping-row';

type Props = { amounts: number[]; onSelect: (amountMl: number) => void };

export function RecentAmounts({ amounts, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (amounts.length === 0) return null;
  return (
    <WrappingRow style={styles.row}>
      <AppText variant="secondary" color="textSubtle">
        {t('entryForm.recent')}
      </AppText>
      {amounts.map((amountMl) => (
        <ChipButton
          key={amountMl}
          text={t('common.amount', { amountMl })}
          label={t('entryForm.useAmount', { amountMl })}
          onPress={() => onSelect(amountMl)}
        />
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-start' } });
