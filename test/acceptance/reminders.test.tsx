import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  expectText,
  fillField,
  launchApp,
  listEntryLabels,
  pressControl,
  pressElement,
  relaunchApp,
  simulateEvent,
  waitUntilIdle,
} from '@/test/support/app';
import { readEntries } from '@/test/support/services';

function getToggle() {
  return screen.getByRole('switch', { name: 'Remind me' });
}

describe('with permission never asked', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    services.scheduler.answerPrompt = async () => 'denied';
    await pressControl('Settings');
  });

  test('check 7: the toggle prompts, and a denial leaves it off with an explanation', async () => {
    expect(services.scheduler.promptCount).toBe(0);
    await pressControl('Remind me');

    expect(services.scheduler.promptCount).toBe(1);
    expect(getToggle()).not.toBeChecked();
    expectText("Reminders are off because notifications aren't allowed for Mogeum.");
  });

  test('the explanation opens the system settings', async () => {
    await pressControl('Remind me');
    await pressControl('Open system settings');
    expect(services.device.openedUrls).toEqual(['app-settings:']);
  });
});

describe('with reminders on', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await pressControl('Settings');
    await pressControl('Remind me');
  });

  test('check 8: 09:00–12:00 every 60 minutes schedules four and records nothing', async () => {
    await pressControl('End, 9:00 PM');
    fillField('End', '12:00');
    await pressControl('Save');
    await pressControl('Every, 1 hr 30 min');
    fireEvent(screen.getByTestId('interval-picker'), 'valueChange', '60');
    await pressControl('Save');

    expect(services.scheduler.scheduledTimes).toEqual(['09:00', '10:00', '11:00', '12:00']);
    expect(await readEntries(services)).toEqual([]);
  });

  test('check 9: the action, tapped with the app closed, is on Today at the next launch', async () => {
    await relaunchApp(services, ({ scheduler }) => scheduler.tapAction({ key: 'reminder1500' }));
    expect(listEntryLabels()).toEqual(['250 ml, 3:41 PM, from a reminder']);
  });

  test('the action updates an open Today', async () => {
    await pressControl('Today');
    await simulateEvent(() => services.scheduler.tapAction({ key: 'reminder1500' }));
    expectText('250 ml of 2,000 ml · 1,750 ml left');
  });

  test('tapping the body opens Today and records nothing', async () => {
    await pressControl('About');
    await simulateEvent(services.scheduler.tapBody);
    expectText('0 ml of 2,000 ml · 2,000 ml left');
  });

  test('the next reminder is shown', () => {
    expectText('9 reminders a day · next around 4:30 PM');
  });

  test('22:00–06:00 is refused and the schedule stays', async () => {
    await pressControl('Start, 9:00 AM');
    fillField('Start', '22:00');
    await pressElement(screen.getAllByLabelText('End, 9:00 PM').at(-1));
    fillField('End', '06:00');
    await pressControl('Save');

    expectText('The end time must be later than the start time, on the same day.');
    expect(services.scheduler.scheduledTimes).toHaveLength(9);
  });

  test('a permission revoked while the app was closed is explained at launch', async () => {
    services.scheduler.permission = 'denied';
    await relaunchApp(services);
    await pressControl('See why');

    expect(getToggle()).not.toBeChecked();
    expectText('Reminders were turned off because Mogeum is no longer allowed to notify you.');
  });

  test('a blocked channel is detected on foreground', async () => {
    services.scheduler.permission = 'channelBlocked';
    await simulateEvent(services.device.enterForeground);

    expect(getToggle()).not.toBeChecked();
    expectText(/notification category is blocked/);
  });

  test('launch restores a schedule that the system lost', async () => {
    services.scheduler.scheduledTimes = [];
    await relaunchApp(services);
    expect(services.scheduler.scheduledTimes).toHaveLength(9);
  });

  test('a zone change while the app is open reschedules', async () => {
    const scheduleDaily = jest.spyOn(services.scheduler, 'scheduleDaily');
    services.clock.timeZone = 'Europe/London';
    await advanceTime(60_000);
    await waitUntilIdle();
    expect(scheduleDaily).toHaveBeenCalledTimes(1);
  });
});
