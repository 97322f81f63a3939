import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceState } from '@/hooks/use-device-state';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { logFailure } from '@/services/log-failure';
import type { TabParamList } from '@/types/navigation';

/** Syncs the schedule at launch, on foreground and on a zone change; opens Today on a body tap. */
export function useReminderLifecycle(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reminders, scheduler, device } = useServices();
  const { timeZone } = useDeviceState();
  const snackbar = useSnackbar();

  function openTab(screen: keyof TabParamList): void {
    navigation.dispatch(StackActions.popTo('Home', { screen }));
  }

  const openToday = useEffectEvent(() => openTab('Today'));

  const syncSchedule = useEffectEvent(async () => {
    if (!(await reminders.syncSchedule().catch(logFailure))) return;
    snackbar.setValue({
      text: t('reminders.turnedOff'),
      action: { label: t('reminders.seeCause'), onPress: () => openTab('Settings') },
    });
  });

  useEffect(() => {
    // iOS can suspend a background launch between cancelling and rescheduling.
    if (device.isInForeground()) void syncSchedule();
    return device.subscribeToForeground(() => syncSchedule());
  }, [device, timeZone]);

  useEffect(() => scheduler.onOpen(() => openToday()), [scheduler]);
}
