import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadError } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useDeviceState } from '@/hooks/use-device-state';
import { useEntriesQuery } from '@/hooks/use-entries-query';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import { computeTrend, getTrendRange } from '@/utils/trends';

import { ChartCard } from './chart-card';
import { ChartIllustration } from './chart-illustration';
import { RangeToggle } from './range-toggle';
import { TrendStatistics } from './trend-statistics';

export function TrendsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useDeviceState();
  const { goals } = useStoredSettings();
  const [dayCount, setDayCount] = useState(7);
  const range = getTrendRange(today, dayCount);
  const { data, isError, refetch } = useEntriesQuery(['trend', range], (reader) =>
    reader.readTrendData(range),
  );
  const trend = data && !isError ? computeTrend(data, goals) : null;

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Trends')} />
      {isError && <LoadError onRetry={refetch} />}
      {data === null && !isError && (
        <EmptyState
          icon={<ChartIllustration />}
          text={t('trends.empty')}
          action={{ label: t('history.goToToday'), onPress: () => navigation.navigate('Today') }}
        />
      )}
      {trend && (
        <>
          <RangeToggle selectedDayCount={dayCount} onSelect={setDayCount} />
          <TrendStatistics trend={trend} />
          <ChartCard trend={trend} />
        </>
      )}
    </Screen>
  );
}
