import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { LoadError } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { EntrySheet } from '@/features/entry-form/entry-sheet';
import type { EntryFormTarget } from '@/features/entry-form/use-entry-form';
import { useDeviceState } from '@/hooks/use-device-state';
import { useEntriesQuery } from '@/hooks/use-entries-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import type { Entry } from '@/types/model';
import { summarizeDay } from '@/utils/day-summary';

import { LatestEntries } from './latest-entries';
import { PresetRow } from './preset-row';
import { TotalCard } from './total-card';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { today, isSmallScreen, hasLargeText } = useDeviceState();
  const { goals } = useStoredSettings();
  const { formatDate } = useFormatter();
  const [formTarget, setFormTarget] = useState<EntryFormTarget | null>(null);
  const {
    data: day,
    isPending,
    isError,
    refetch,
  } = useEntriesQuery(['day', today], (reader) => reader.readDay(today));
  // The list is the slowest part to render, so it follows the new total instead of delaying it.
  const listedDay = useDeferredValue(day) ?? day;
  useHideSplashScreen(!isPending);

  function editEntry(entry: Entry): void {
    setFormTarget({ entry });
  }

  const presets = <PresetRow onCustomPress={() => setFormTarget({})} />;
  // Here the total's card fills the screen, and would push the presets under the snackbar.
  const arePresetsFirst = isSmallScreen && hasLargeText;

  return (
    <>
      <Screen>
        <ScreenHeader
          title={t('tabs.Today')}
          accessory={
            <Chip variant="outlined" icon="calendar" text={formatDate(today, 'shortDate')} />
          }
        />
        {isError && <LoadError onRetry={refetch} />}
        {day && listedDay && !isError && (
          <>
            {arePresetsFirst && presets}
            <TotalCard
              day={summarizeDay(day.total, goals)}
              latestEntry={listedDay.latestEntries[0]}
            />
            {!arePresetsFirst && presets}
            <LatestEntries
              entries={listedDay.latestEntries}
              entryCount={listedDay.total.count}
              onEdit={editEntry}
            />
          </>
        )}
      </Screen>
      {formTarget && <EntrySheet {...formTarget} onClosed={() => setFormTarget(null)} />}
    </>
  );
}
