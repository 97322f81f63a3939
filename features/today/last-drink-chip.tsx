import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { useClockValue } from '@/hooks/use-clock-value';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalTimestamp } from '@/types/model';

export function LastDrinkChip({ loggedAt }: { loggedAt: LocalTimestamp }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const elapsedMinutes = useClockValue((clock) =>
    Math.floor((clock.getNowMs() - Date.parse(loggedAt)) / millisecondsInMinute),
  );
  const text =
    elapsedMinutes < 1
      ? t('today.lastDrinkNow')
      : t('today.lastDrink', { duration: formatDuration(elapsedMinutes) });
  return <Chip icon="time-outline" text={text} />;
}
