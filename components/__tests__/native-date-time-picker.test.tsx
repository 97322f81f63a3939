import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { launchApp, listLabels, pressControl, simulateEvent } from '@/test/support/app';

import { NativeDateTimePicker } from '../native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

/** Returns the options that the platform's picker received. */
async function openPicker(rowLabel) {
  await launchApp({
    timeZone: 'America/Los_Angeles',
    now: '2027-01-08T22:30:00-08:00',
    prepare: (services) => (services.DateTimePicker = NativeDateTimePicker),
  });
  await pressControl('Custom');
  await pressControl(rowLabel);
  return (Platform.OS === 'android' ? DateTimePickerAndroid.open : SystemPicker).mock.lastCall[0];
}

test("the date picker ends at today in the device's zone", async () => {
  expect(await openPicker('Date, Today')).toMatchObject({
    mode: 'date',
    timeZoneName: 'America/Los_Angeles',
    maximumDate: new Date('2027-01-08T12:00:00-08:00'),
  });
});

test.each([
  ['Date, Today', '2027-01-06T12:00:00-08:00', 'Date, Wednesday, Jan 6'],
  ['Time, 10:30 PM', '2021-02-10T19:15:00-08:00', 'Time, 7:15 PM'],
])('"%s" after picking %s reads "%s"', async (rowLabel, pickedTime, expectedLabel) => {
  const { onValueChange } = await openPicker(rowLabel);
  await simulateEvent(() => onValueChange({}, new Date(pickedTime)));
  expect(listLabels(/^(Date|Time), /)).toContain(expectedLabel);
});

if (Platform.OS === 'android') {
  test('a dismissed dialog opens again on the next tap', async () => {
    const { onDismiss } = await openPicker('Date, Today');
    await simulateEvent(onDismiss);
    DateTimePickerAndroid.open.mockClear();
    await pressControl('Date, Today');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
