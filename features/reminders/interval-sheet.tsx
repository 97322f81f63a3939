import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { FONT_FAMILIES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useSettingsSheet } from '@/features/settings/use-settings-sheet';
import { useFormatter } from '@/hooks/use-formatter';
import type { SheetProps } from '@/hooks/use-sheet-control';
import { createThemedStyles, useColors } from '@/hooks/use-theme';
import { listIntervalChoices } from '@/utils/reminder-times';

import { ReminderTimeline } from './reminder-timeline';

export function IntervalSheet({ onClosed }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatDuration } = useFormatter();
  const { settings, sheet, saveSettings } = useSettingsSheet(onClosed);
  const [intervalMinutes, setIntervalMinutes] = useState(settings.intervalMinutes);

  return (
    <BottomSheet
      control={sheet}
      title={t('reminders.intervalTitle')}
      hasUnsavedInput={intervalMinutes !== settings.intervalMinutes}
      footer={<Button label={t('common.save')} onPress={() => saveSettings({ intervalMinutes })} />}
    >
      <RowGroup>
        <Picker
          testID="interval-picker"
          accessibilityLabel={t('reminders.interval')}
          selectedValue={String(intervalMinutes)}
          onValueChange={(value) => setIntervalMinutes(Number(value))}
          dropdownIconColor={colors.primary}
          style={[styles.picker, styles.item]}
          itemStyle={styles.item}
        >
          {listIntervalChoices(settings.intervalMinutes).map((minutes) => (
            <Picker.Item key={minutes} label={formatDuration(minutes)} value={String(minutes)} />
          ))}
        </Picker>
        <ReminderTimeline settings={{ ...settings, intervalMinutes }} />
      </RowGroup>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    minHeight: 56,
    marginHorizontal: SPACING.sm,
    marginVertical: SPACING.xxs,
    borderWidth: 0,
    backgroundColor: colors.surface,
  },
  item: {
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
}));
