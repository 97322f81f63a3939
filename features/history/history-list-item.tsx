import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Divider } from '@/components/row-group';
import { screenStyles } from '@/components/screen';
import { WrappingRow } from '@/components/wrapping-row';
import { RADII, SPACING } from '@/constants/theme';
import { EntryRow } from '@/features/entry-list/entry-row';
import { useFormatter } from '@/hooks/use-formatter';
import { createThemedStyles } from '@/hooks/use-theme';
import type { DaySummary, Entry } from '@/types/model';
import type { HistoryItem } from '@/utils/history-items';

function DayHeader({ day }: { day: DaySummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayName } = useFormatter();
  const { totalMl, goalMl } = day;
  return (
    <>
      <WrappingRow accessible role="heading" style={styles.dayHeader}>
        <View style={styles.dayTexts}>
          <AppText variant="button">{formatDayName(day.date)}</AppText>
          <AppText variant="secondary" color="textSubtle">
            {t('day.total', { totalMl, goalMl })}
          </AppText>
        </View>
        {day.reached && <Chip icon="checkmark" text={t('day.reached')} />}
      </WrappingRow>
      {day.count === 0 && <EmptyState icon="water-outline" text={t('history.emptyDay')} />}
    </>
  );
}

type Props = { item: HistoryItem; onEdit: (entry: Entry) => void };

/** The entries of a day are separate list items, whose borders together draw one card. */
export function HistoryListItem({ item, onEdit }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={screenStyles.column}>
      {item.type === 'day' ? (
        <DayHeader day={item.day} />
      ) : (
        <View
          style={[styles.entry, item.isFirst && styles.firstEntry, item.isLast && styles.lastEntry]}
        >
          {!item.isFirst && <Divider />}
          <EntryRow entry={item.entry} onEdit={onEdit} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dayHeader: { paddingHorizontal: SPACING.xxs, paddingTop: SPACING.md, paddingBottom: 10 },
  dayTexts: { flexShrink: 1 },
  entry: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstEntry: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastEntry: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
