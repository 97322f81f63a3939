import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/hooks/use-theme';
import type { DaySummary, LocalDate } from '@/types/model';
import { getProgress } from '@/utils/day-summary';

const RING = { r: 17.5, strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

type Props = { day: DaySummary; isSelected: boolean; onSelect: (date: LocalDate) => void };

export function DayRing({ day, isSelected, onSelect }: Props): ReactElement {
  const colors = useColors();
  const { today, isSmallScreen } = useDeviceState();
  const { formatDate, formatDayLabel } = useFormatter();
  const size = isSmallScreen ? 36 : 40;
  // After westward travel, a date later than today can have entries.
  const isDisabled = day.date > today && day.count === 0;

  return (
    <Touchable
      label={isDisabled ? formatDate(day.date, 'longDate') : formatDayLabel(day)}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      style={styles.cell}
      onPress={() => onSelect(day.date)}
    >
      <View style={styles.ring}>
        <Svg aria-hidden width={size} height={size} viewBox="-20 -20 40 40">
          <Circle
            {...RING}
            stroke={colors.border}
            fill={day.reached && !isSelected ? colors.surfaceTint : 'none'}
          />
          {day.count > 0 && (
            <Circle
              {...RING}
              fill="none"
              stroke={colors.progressFill}
              strokeLinecap="round"
              strokeDasharray={[getProgress(day) * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform="rotate(-90)"
            />
          )}
          {isSelected && <Circle r={14} fill={colors.primary} />}
        </Svg>
      </View>
      <AppText variant="compactStrong" color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {formatDate(day.date, 'dayOfMonth')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven 48 dp columns do not fit a 320 dp screen, so the width follows the grid.
  cell: { minWidth: 0, alignItems: 'center' },
  ring: { position: 'absolute' },
});
