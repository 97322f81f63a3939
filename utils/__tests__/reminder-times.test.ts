import { getNextReminder, listIntervalChoices, listReminderTimes } from '../reminder-times';

test.each([
  ['23:00', 120, ['09:00', '11:00', '13:00', '15:00', '17:00', '19:00', '21:00', '23:00']],
  ['12:00', 120, ['09:00', '11:00']],
  ['09:10', 30, ['09:00']],
])('09:00–%s every %i minutes is %j', (windowEnd, intervalMinutes, expected) => {
  expect(listReminderTimes({ windowStart: '09:00', windowEnd, intervalMinutes })).toEqual(expected);
});

test("the densest schedule has 48 reminders, within iOS's limit of 64", () => {
  expect(
    listReminderTimes({ windowStart: '00:00', windowEnd: '23:59', intervalMinutes: 30 }),
  ).toHaveLength(48);
});

test("after the last reminder, the next is tomorrow's first", () => {
  const window = { windowStart: '09:00', windowEnd: '12:00', intervalMinutes: 60 };
  expect(getNextReminder(window, '12:00')).toEqual({ time: '09:00', isTomorrow: true });
});

test('the interval choices include a restored value between the steps', () => {
  expect(listIntervalChoices(50).slice(0, 4)).toEqual([30, 45, 50, 60]);
});
