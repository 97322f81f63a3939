import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { EARLIEST_DATE } from '@/constants/limits';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalDate } from '@/types/model';
import { getMonthStart, shiftByMonths } from '@/utils/local-date';

const STEPS = [
  { name: 'previousYear', monthCount: -12, pattern: 'year' },
  { name: 'previousMonth', monthCount: -1, pattern: 'shortMonth' },
  { name: 'nextMonth', monthCount: 1, pattern: 'shortMonth' },
  { name: 'nextYear', monthCount: 12, pattern: 'year' },
] as const;

type Props = { monthStart: LocalDate; onChange: (monthStart: LocalDate) => void };

export function MonthNavigation({ monthStart, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const currentMonthStart = getMonthStart(useDeviceState().today);

  return (
    <View style={styles.row}>
      {STEPS.map(({ name, monthCount, pattern }) => {
        const target = shiftByMonths(monthStart, monthCount);
        const isForward = monthCount > 0;
        return (
          <Touchable
            key={name}
            label={t(`history.${name}`)}
            disabled={isForward ? monthStart >= currentMonthStart : target < EARLIEST_DATE}
            style={styles.button}
            onPress={() => onChange(target > currentMonthStart ? currentMonthStart : target)}
          >
            {!isForward && <Icon name="chevron-back" size={15} />}
            <AppText variant="compactStrong" color="primary">
              {formatDate(target, pattern)}
            </AppText>
            {isForward && <Icon name="chevron-forward" size={15} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
