import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { EARLIEST_DATE } from '@/constants/limits';
import { useDeviceState } from '@/hooks/use-device-state';
import { logFailure } from '@/services/log-failure';
import type { DateTimePickerProps } from '@/services/services';
import {
  createZonedTimestamp,
  DATE_WITHOUT_DST_TRANSITION,
  getWallClock,
  resolveWallClock,
} from '@/utils/time-zone';

/** Supplies the field that a picker does not edit. */
const REFERENCE_WALL_CLOCK = { date: DATE_WITHOUT_DST_TRANSITION, time: '12:00' };

type PickerOptions = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
};

/** Converts between wall-clock text and the instants that the native pickers take. */
function usePickerOptions({
  mode,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): PickerOptions {
  const { timeZone } = useDeviceState();
  const createDate = (text: string): Date =>
    new Date(resolveWallClock({ ...REFERENCE_WALL_CLOCK, [mode]: text }, timeZone));

  return {
    mode,
    value: createDate(value),
    minimumDate: mode === 'date' ? createDate(EARLIEST_DATE) : undefined,
    maximumDate: maximumDate ? createDate(maximumDate) : undefined,
    timeZoneName: timeZone,
    onValueChange: (_event, date) =>
      onChange(getWallClock(createZonedTimestamp(date.getTime(), timeZone))[mode]),
  };
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { i18n } = useTranslation();
  const { uses24HourClock } = useDeviceState();
  const options = usePickerOptions(props);
  // iOS has no is24Hour option: the hour cycle is a keyword of the locale identifier.
  const locale = `${i18n.language}@hours=${uses24HourClock ? 'h23' : 'h12'}`;
  return (
    <SystemPicker
      {...options}
      display="spinner"
      locale={locale}
      accessibilityLabel={props.label}
      style={styles.spinner}
    />
  );
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, onClose } = props;
  const { uses24HourClock } = useDeviceState();
  const options = usePickerOptions(props);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: uses24HourClock,
      onValueChange: (event, date) => {
        options.onValueChange(event, date);
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        logFailure(error);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode).catch(logFailure);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
