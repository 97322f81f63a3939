import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { EntryReader } from '@/services/entry-reader';

import { useServices } from './use-services';

/** Reads entries, and again after each write. A hidden tab waits until it is shown. */
export function useEntriesQuery<Data>(
  key: unknown[],
  readData: (reader: EntryReader) => Promise<Data>,
): UseQueryResult<Data> {
  const { entryReader } = useServices();
  return useQuery({
    queryKey: ['entries', ...key],
    queryFn: () => readData(entryReader),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
