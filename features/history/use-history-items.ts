import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import { createStartCursor } from '@/services/entry-reader';
import type { LocalDate } from '@/types/model';
import { buildHistoryItems, type HistoryItem } from '@/utils/history-items';

type HistoryItems = {
  items: HistoryItem[];
  status: 'pending' | 'error' | 'success';
  loadNextPage: () => void;
  reloadItems: () => void;
};

/** Lists entries from `selectedDate` backward, or all entries if it is undefined. */
export function useHistoryItems(selectedDate: LocalDate | undefined): HistoryItems {
  const { entryReader } = useServices();
  const { goals } = useStoredSettings();
  const { data, status, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['entries', 'history', selectedDate],
    // Each page carries its date, as the previous date's pages stay visible while these load.
    queryFn: async ({ pageParam }) => ({
      ...(await entryReader.readHistoryPage(pageParam)),
      selectedDate,
    }),
    initialPageParam: createStartCursor(selectedDate),
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

  return {
    items: data ? buildHistoryItems(data.pages, goals, data.pages[0]?.selectedDate) : [],
    status,
    // Cancelling a refetch that a write started would leave the loaded pages stale.
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
    reloadItems: () => void refetch(),
  };
}
