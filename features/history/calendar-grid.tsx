import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { LoadError } from '@/components/empty-state';
import { useEntriesQuery } from '@/hooks/use-entries-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import type { DateRange, LocalDate } from '@/types/model';
import { findDayTotal, summarizeDay } from '@/utils/day-summary';
import { getMonthStart, listDates } from '@/utils/local-date';

import { DayRing } from './day-ring';

type Props = {
  /** Whole weeks. */
  range: DateRange;
  /** If set, dates outside this month are left blank. */
  monthStart: LocalDate | null;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

export function CalendarGrid({ range, monthStart, selectedDate, onSelect }: Props): ReactElement {
  const { goals } = useStoredSettings();
  const { formatDate } = useFormatter();
  const {
    data: totals = [],
    isError,
    refetch,
  } = useEntriesQuery(['totals', range], (reader) => reader.readDayTotals(range));
  const dates = listDates(range);
  if (isError) return <LoadError onRetry={refetch} />;

  return (
    <View testID="calendar-grid" style={styles.grid}>
      {dates.slice(0, 7).map((date, columnIndex) => (
        <AppText
          key={columnIndex}
          aria-hidden
          variant="caption"
          color="textSubtle"
          isCentered
          style={styles.cell}
        >
          {formatDate(date, 'narrowWeekday')}
        </AppText>
      ))}
      {dates.map((date) => (
        <View key={date} style={styles.cell}>
          {(monthStart === null || monthStart === getMonthStart(date)) && (
            <DayRing
              day={summarizeDay(findDayTotal(totals, date), goals)}
              isSelected={date === selectedDate}
              onSelect={onSelect}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under one seventh, so that rounding never wraps the seventh column.
  cell: { width: '14.28%' },
});
