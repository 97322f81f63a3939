import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { useClockValue } from '@/hooks/use-clock-value';
import { useFormatter } from '@/hooks/use-formatter';
import { createThemedStyles } from '@/hooks/use-theme';
import { getCurrentTime } from '@/services/clock';
import type { Settings } from '@/types/model';
import { getNextReminder, getWindowMinutes, listReminderTimes } from '@/utils/reminder-times';

/** Above this count, round markers would overlap on a narrow screen. */
const MAX_ROUND_MARKER_COUNT = 22;

export function ReminderTimeline({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const next = getNextReminder(settings, useClockValue(getCurrentTime));
  const times = listReminderTimes(settings);
  const intervalPercent = (100 * settings.intervalMinutes) / getWindowMinutes(settings);
  const status = settings.remindersEnabled
    ? t(next.isTomorrow ? 'reminders.nextTomorrow' : 'reminders.next', {
        time: formatTime(next.time),
      })
    : t('reminders.inactive');

  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View style={styles.markers}>
          {times.map((time, index) => (
            <View
              key={time}
              style={[
                styles.marker,
                times.length > MAX_ROUND_MARKER_COUNT && styles.narrowMarker,
                settings.remindersEnabled && styles.activeMarker,
                { left: `${index * intervalPercent}%` },
              ]}
            />
          ))}
        </View>
      </View>
      <AppText variant="secondary" color="textSubtle">
        {`${t('reminders.count', { count: times.length })} · ${status}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs, padding: 14 },
  track: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTint,
  },
  markers: { height: 8 },
  marker: {
    position: 'absolute',
    width: 8,
    height: 8,
    marginLeft: -4,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  narrowMarker: { width: 3, marginLeft: -1.5 },
  activeMarker: { backgroundColor: colors.progressFill },
}));
