import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import type { Trend } from '@/utils/trends';

import { FigureText } from './figure-text';

export function TrendStatistics({ trend }: { trend: Trend }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText, isSmallScreen } = useDeviceState();
  const { formatDateRange } = useFormatter();
  const { reachedDayCount, rangeDayCount } = trend;
  const statistics = [
    {
      label: t('trends.average'),
      value: t('trends.averageValue', { amountMl: trend.averageMl }),
      caption: t('trends.averageCaption', { count: trend.days.length }),
    },
    {
      label: t('trends.daysAtGoal'),
      value: t('trends.daysAtGoalValue', { reachedDayCount, dayCount: rangeDayCount }),
      caption: formatDateRange(trend.range, isSmallScreen ? 'numericDate' : 'monthDay'),
    },
  ];

  return (
    <View style={[styles.container, !hasLargeText && styles.row]}>
      {statistics.map(({ label, value, caption }) => (
        <Card
          key={label}
          accessible
          radius="largeCard"
          style={[styles.card, !hasLargeText && styles.column]}
        >
          <AppText variant="label" color="textSubtle">
            {label}
          </AppText>
          <FigureText
            markedText={value}
            figureVariant={isSmallScreen ? 'heading' : 'statistic'}
            variant="bodyStrong"
          />
          <AppText variant="secondary" color="textSubtle">
            {caption}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { gap: 2, padding: SPACING.md },
});
