import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { WrappingRow } from '@/components/wrapping-row';
import { RADII, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { createThemedStyles, useColors } from '@/hooks/use-theme';
import type { DaySummary, LocalDate } from '@/types/model';
import type { Trend } from '@/utils/trends';

import { GOAL_LINE_STYLE } from './chart-plot';
import { FigureText } from './figure-text';
import { TrendChart } from './trend-chart';

function DayDetail({ day }: { day: DaySummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  return (
    <WrappingRow accessible testID="day-detail" style={styles.detail}>
      <View style={styles.detailTexts}>
        <AppText variant="secondary" color="textSubtle">
          {formatDate(day.date, 'longDate')}
        </AppText>
        <FigureText
          markedText={t('trends.dayValue', { totalMl: day.totalMl, goalMl: day.goalMl })}
          figureVariant="heading"
          variant="secondary"
        />
      </View>
      {day.reached && <Chip icon="checkmark" text={t('day.reached')} />}
    </WrappingRow>
  );
}

export function ChartCard({ trend }: { trend: Trend }): ReactElement | null {
  const { days, rangeDayCount } = trend;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = days.find((day) => day.date === selectedDate) ?? days.at(-1);
  if (!selectedDay) return null;

  return (
    <Card radius="largeCard" style={styles.card}>
      <WrappingRow>
        <AppText role="heading" variant="heading">
          {t('trends.chartTitle')}
        </AppText>
        <View aria-hidden style={styles.legend}>
          <Svg width={20} height={2}>
            <Line x1={0} x2={20} y1={1} y2={1} stroke={colors.textPrimary} {...GOAL_LINE_STYLE} />
          </Svg>
          <AppText variant="secondary" color="textSubtle">
            {t('trends.goalLegend')}
          </AppText>
        </View>
      </WrappingRow>
      {days.length < rangeDayCount && (
        <Chip icon="information-circle-outline" text={t('trends.partial')} />
      )}
      <TrendChart days={days} selectedDate={selectedDay.date} onSelect={setSelectedDate} />
      <DayDetail day={selectedDay} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.md },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detail: {
    marginTop: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  detailTexts: { flexShrink: 1 },
}));
