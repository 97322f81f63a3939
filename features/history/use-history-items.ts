import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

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
  const queryClient = useQueryClient();
  const queryKey = ['entries', 'history', selectedDate];
  const { data, status, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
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

  function loadNextPage(): void {
    // fetchNextPage marks every loaded page as fresh, which would hide a write made since.
    if (hasNextPage && !queryClient.getQueryState(queryKey)?.isInvalidated) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    items: data ? buildHistoryItems(data.pages, goals, data.pages[0]?.selectedDate) : [],
    status,
    loadNextPage,
    reloadItems: () => void refetch(),
  };
}
