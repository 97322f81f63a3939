import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ProgressBar } from '@/components/progress-bar';
import { WaterGlass } from '@/components/water-glass';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import type { DaySummary, Entry } from '@/types/model';
import { getProgress, getRemainingMl } from '@/utils/day-summary';

import { LastDrinkChip } from './last-drink-chip';

type Props = { day: DaySummary; latestEntry: Entry | undefined };

export function TotalCard({ day, latestEntry }: Props): ReactElement {
  const { t } = useTranslation();
  const { isSmallScreen, hasLargeText } = useDeviceState();
  const { formatNumber } = useFormatter();
  const { totalMl, goalMl } = day;
  // Deferred, so that starting the animations never delays the number.
  const progress = useDeferredValue(getProgress(day));
  const animatedTotalMl = useDeferredValue(totalMl);
  const status = day.reached
    ? t('day.reached')
    : t('day.remaining', { amountMl: getRemainingMl(day) });

  // The compact layout gives the chip its own line and leaves more width for the total.
  const isCompact = isSmallScreen || hasLargeText;
  const hasFiveDigits = totalMl >= 10_000;
  const fitsLargeType = !(isCompact && hasFiveDigits) && !(isSmallScreen && hasLargeText);
  const regularGlassWidth = hasFiveDigits ? 70 : 86;
  const chip = (
    <View style={styles.chipLine}>
      {latestEntry ? (
        <LastDrinkChip loggedAt={latestEntry.loggedAt} />
      ) : (
        <Chip icon="flag-outline" text={t('today.goal', { amountMl: goalMl })} />
      )}
    </View>
  );

  return (
    <Card radius="hero" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.figures}>
          <AppText variant="label" color="textSubtle">
            {t('today.recorded')}
          </AppText>
          <View accessible style={styles.totalLine}>
            <AppText variant={fitsLargeType ? 'total' : 'title'} isTabular testID="today-total">
              {formatNumber(totalMl)}
            </AppText>
            <AppText variant={hasLargeText ? 'compactStrong' : 'button'} color="textSubtle">
              {t('common.unit')}
            </AppText>
          </View>
          {!isCompact && chip}
        </View>
        <WaterGlass
          width={isCompact ? 56 : regularGlassWidth}
          progress={progress}
          totalMl={animatedTotalMl}
        />
      </View>
      {isCompact && chip}
      <ProgressBar label={t('today.progress')} progress={progress} />
      <AppText variant="secondaryStrong" isTabular>
        {`${t('day.total', { totalMl, goalMl })} · ${status}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: 14,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  figures: { flex: 1, gap: 2 },
  totalLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  chipLine: { flexDirection: 'row' },
});
