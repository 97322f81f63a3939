import { useState } from 'react';

import { type AmountInput, useAmountInput } from '@/hooks/use-amount-input';
import { useClockValue } from '@/hooks/use-clock-value';
import { useDeviceState } from '@/hooks/use-device-state';
import { useEntriesQuery } from '@/hooks/use-entries-query';
import { useServices } from '@/hooks/use-services';
import type { SheetControl } from '@/hooks/use-sheet-control';
import { getCurrentTime, getCurrentTimestamp } from '@/services/clock';
import type { Entry, LocalDate, LocalTimestamp } from '@/types/model';
import { getWallClock, moveTimestamp, resolveWallClock, type WallClock } from '@/utils/time-zone';

const DEFAULT_AMOUNT_ML = 200;

/** Without `entry` the form adds a drink, on `date` or else today. */
export type EntryFormTarget = { entry?: Entry; date?: LocalDate };

type EntryForm = {
  amountInput: AmountInput;
  recentAmounts: number[];
  wallClock: WallClock;
  maximumDate: LocalDate;
  hasFutureError: boolean;
  isEdited: boolean;
  changeWallClock: (changes: Partial<WallClock>) => void;
  saveEntry: () => void;
};

export function useEntryForm({ entry, date }: EntryFormTarget, sheet: SheetControl): EntryForm {
  const { entries, clock } = useServices();
  const { today, timeZone } = useDeviceState();
  const currentTime = useClockValue(getCurrentTime);
  const { data: recentAmounts = [] } = useEntriesQuery(['recentAmounts'], (reader) =>
    reader.readRecentCustomAmounts(),
  );
  const amountInput = useAmountInput(
    'drink',
    entry?.amountMl ?? recentAmounts[0] ?? DEFAULT_AMOUNT_ML,
  );
  const [pickedWallClock, setPickedWallClock] = useState<WallClock | null>(null);
  const [hasFutureError, setHasFutureError] = useState(false);

  const initialWallClock = entry
    ? getWallClock(entry.loggedAt)
    : { date: date ?? today, time: currentTime };
  const wallClock = pickedWallClock ?? initialWallClock;

  function resolveLoggedAt(): LocalTimestamp {
    if (entry) return moveTimestamp(entry.loggedAt, wallClock, timeZone);
    const isNow = wallClock.date === today && wallClock.time === currentTime;
    return isNow ? getCurrentTimestamp(clock) : resolveWallClock(wallClock, timeZone);
  }

  function saveEntry(): void {
    const amountMl = amountInput.validateAmount();
    const loggedAt = resolveLoggedAt();
    // An unchanged time stays valid even if the clock has since been set back.
    const isFuture = loggedAt !== entry?.loggedAt && Date.parse(loggedAt) > clock.getNowMs();
    setHasFutureError(isFuture);
    if (amountMl === null || isFuture) return;

    sheet.saveAndClose(() =>
      entry
        ? entries.editEntry(entry.id, { amountMl, loggedAt })
        : entries.addEntry({ amountMl, loggedAt, source: 'custom' }),
    );
  }

  function changeWallClock(changes: Partial<WallClock>): void {
    setPickedWallClock({ ...wallClock, ...changes });
    setHasFutureError(false);
  }

  return {
    amountInput,
    recentAmounts,
    wallClock,
    // After westward travel, an entry's date can be later than today.
    maximumDate: initialWallClock.date > today ? initialWallClock.date : today,
    hasFutureError,
    isEdited: amountInput.isEdited || pickedWallClock !== null,
    changeWallClock,
    saveEntry,
  };
}
