import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { CARD_SHADOW, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const DAY_COUNTS = [7, 30];

type Props = { selectedDayCount: number; onSelect: (dayCount: number) => void };

export function RangeToggle({ selectedDayCount, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('trends.rangeLabel')} style={styles.track}>
      {DAY_COUNTS.map((dayCount) => {
        const label = t('trends.range', { dayCount });
        const isSelected = dayCount === selectedDayCount;
        return (
          <Touchable
            key={dayCount}
            role="radio"
            label={label}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onSelect(dayCount)}
          >
            {isSelected && <View style={styles.thumb} />}
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'primary' : 'textSubtle'}
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.surfaceTint },
  option: { flex: 1, paddingVertical: SPACING.xs },
  thumb: {
    position: 'absolute',
    inset: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
