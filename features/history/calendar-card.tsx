import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChipButton } from '@/components/chip';
import { WrappingRow } from '@/components/wrapping-row';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalDate } from '@/types/model';
import { getMonthGridRange, getMonthStart, getWeekRange } from '@/utils/local-date';

import { CalendarGrid } from './calendar-grid';
import { MonthNavigation } from './month-navigation';

type Props = { selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

export function CalendarCard({ selectedDate, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { today, weekStartsOn } = useDeviceState();
  const { formatDate } = useFormatter();
  // Null while the card shows the week of selectedDate.
  const [monthStart, setMonthStart] = useState<LocalDate | null>(null);
  const range = monthStart
    ? getMonthGridRange(monthStart, weekStartsOn)
    : getWeekRange(selectedDate, weekStartsOn);

  function selectDate(date: LocalDate): void {
    setMonthStart(null);
    onSelect(date);
  }

  return (
    <Card radius="largeCard" style={styles.card}>
      <WrappingRow style={styles.header}>
        <AppText role="heading" variant="heading">
          {formatDate(monthStart ?? selectedDate, 'month')}
        </AppText>
        <ChipButton
          text={t(monthStart ? 'history.week' : 'history.month')}
          trailingIcon={monthStart ? 'chevron-up' : 'chevron-down'}
          onPress={() => setMonthStart(monthStart ? null : getMonthStart(selectedDate))}
        />
      </WrappingRow>
      {monthStart && <MonthNavigation monthStart={monthStart} onChange={setMonthStart} />}
      <CalendarGrid
        range={range}
        monthStart={monthStart}
        selectedDate={selectedDate}
        onSelect={selectDate}
      />
      {(selectedDate !== today || (monthStart !== null && monthStart !== getMonthStart(today))) && (
        <Button variant="text" label={t('history.backToToday')} onPress={() => selectDate(today)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  header: { paddingHorizontal: SPACING.xs, paddingBottom: 2 },
});
