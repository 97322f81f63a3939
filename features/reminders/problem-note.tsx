import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ChipButton } from '@/components/chip';
import { Icon } from '@/components/icon';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import { logFailure } from '@/services/log-failure';
import type { ReminderProblem } from '@/types/model';

const SYSTEM_SETTING_PROBLEMS: ReminderProblem[] = ['denied', 'revoked', 'channelBlocked'];

export function ProblemNote({ problem }: { problem: ReminderProblem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useServices();
  const text = t(`reminders.problems.${problem}`);
  useAnnouncement(text);

  return (
    <View role="alert" style={styles.note}>
      <Icon name="notifications-off-outline" />
      <View style={styles.body}>
        <AppText variant="secondary">{text}</AppText>
        {SYSTEM_SETTING_PROBLEMS.includes(problem) && (
          <ChipButton
            variant="outlined"
            text={t('reminders.openSystemSettings')}
            trailingIcon="open-outline"
            onPress={() => device.openSystemSettings().catch(logFailure)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    gap: SPACING.xs,
    margin: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceTint,
  },
  body: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
