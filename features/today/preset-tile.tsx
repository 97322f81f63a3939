import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DrinkIcon } from '@/components/drink-icon';
import { Icon } from '@/components/icon';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import { createThemedStyles } from '@/hooks/use-theme';

/** `amountMl` is null in a preview whose field is invalid. */
export function PresetTile({ amountMl }: { amountMl: number | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSmallScreen } = useDeviceState();
  const { formatNumber } = useFormatter();
  const amountText = amountMl === null ? '–' : formatNumber(amountMl);
  return (
    <View style={[styles.tile, styles.preset]}>
      <DrinkIcon amountMl={amountMl ?? 0} size={28} color="onPrimary" />
      <View style={styles.amount}>
        <AppText
          variant={isSmallScreen && amountText.length > 3 ? 'secondaryStrong' : 'button'}
          color="onPrimary"
        >
          {amountText}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {t('common.unit')}
        </AppText>
      </View>
    </View>
  );
}

export function CustomTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSmallScreen } = useDeviceState();
  return (
    <View style={[styles.tile, styles.custom]}>
      <Icon name="add-outline" size={28} />
      <AppText
        variant={isSmallScreen ? 'secondaryStrong' : 'bodyStrong'}
        color="primary"
        isCentered
      >
        {t('today.custom')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 78,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: 22,
  },
  preset: { backgroundColor: colors.primary },
  custom: { backgroundColor: colors.surfaceTint },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 2,
  },
}));
