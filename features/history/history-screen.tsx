import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '@/components/chip';
import { EmptyState, LoadError } from '@/components/empty-state';
import { ScreenFrame, screenStyles } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';
import { EntrySheet } from '@/features/entry-form/entry-sheet';
import type { EntryFormTarget } from '@/features/entry-form/use-entry-form';
import { useDeviceState } from '@/hooks/use-device-state';
import type { Entry, LocalDate } from '@/types/model';
import type { TabParamList } from '@/types/navigation';

import { CalendarCard } from './calendar-card';
import { HistoryListItem } from './history-list-item';
import { useHistoryItems } from './use-history-items';

export function HistoryScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'History'>): ReactElement {
  const { t } = useTranslation();
  const { today } = useDeviceState();
  const selectedDate = route.params?.date;
  const { items, status, loadNextPage, reloadItems } = useHistoryItems(selectedDate);
  const [formTarget, setFormTarget] = useState<EntryFormTarget | null>(null);

  function selectDate(date: LocalDate): void {
    navigation.setParams({ date: date === today ? undefined : date });
  }

  function editEntry(entry: Entry): void {
    setFormTarget({ entry });
  }

  const header = (
    <View style={[screenStyles.column, styles.header]}>
      <ScreenHeader
        title={t('tabs.History')}
        accessory={
          <ChipButton
            variant="outlined"
            icon="add"
            text={t('history.addDrink')}
            onPress={() => setFormTarget({ date: selectedDate })}
          />
        }
      />
      {status === 'error' ? (
        <LoadError onRetry={reloadItems} />
      ) : (
        <CalendarCard selectedDate={selectedDate ?? today} onSelect={selectDate} />
      )}
      {status === 'success' && items.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          text={t('history.empty')}
          action={{ label: t('history.goToToday'), onPress: () => navigation.navigate('Today') }}
        />
      )}
    </View>
  );

  return (
    <ScreenFrame>
      <FlashList
        testID="history-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <HistoryListItem item={item} onEdit={editEntry} />}
        ListHeaderComponent={header}
        contentContainerStyle={screenStyles.snackbarClearance}
        // Anchoring to a row would scroll the calendar away when it expands.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
      />
      {formTarget && <EntrySheet {...formTarget} onClosed={() => setFormTarget(null)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });
