import {
  addDrink,
  changeSettings,
  createTestServices,
  launchServices,
  readEntries,
} from '@/test/support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function expectTurnedOff(reminderProblem) {
  expect(await services.settings.readSettings()).toMatchObject({
    remindersEnabled: false,
    reminderProblem,
  });
  expect(services.scheduler.scheduledTimes).toEqual([]);
}

test('the intent is saved before the prompt', async () => {
  let settingsAtPrompt;
  services.scheduler.answerPrompt = async () => {
    settingsAtPrompt = await services.settings.readSettings();
    return 'granted';
  };
  await services.reminders.setEnabled(true);
  expect(settingsAtPrompt.remindersEnabled).toBe(true);
});

test('a sync requested during the prompt does not turn reminders off', async () => {
  let sync;
  services.scheduler.answerPrompt = async () => {
    sync = services.reminders.syncSchedule();
    await new Promise((resolve) => setTimeout(resolve, 0));
    return 'granted';
  };
  await services.reminders.setEnabled(true);
  await sync;
  expect(services.scheduler.scheduledTimes).toHaveLength(9);
});

test.each([
  ['denied', { permission: 'denied' }],
  ['channelBlocked', { permission: 'channelBlocked' }],
  ['scheduleFailed', { isSchedulingFailing: true }],
])('turning on can end as %s', async (problem, schedulerState) => {
  Object.assign(services.scheduler, schedulerState);
  await services.reminders.setEnabled(true);
  await expectTurnedOff(problem);
});

test('the explanation clears once permission is granted, and reminders stay off', async () => {
  services.scheduler.permission = 'denied';
  await services.reminders.setEnabled(true);
  services.scheduler.permission = 'granted';
  await services.reminders.syncSchedule();
  await expectTurnedOff(null);
});

describe('an intent saved just before the app was killed', () => {
  beforeEach(() =>
    services.rawConnection.executeScript('UPDATE settings SET reminders_enabled = 1'),
  );

  test('is turned off without a prompt if the prompt was not answered', async () => {
    await launchServices(services).reminders.syncSchedule();
    await expectTurnedOff('unanswered');
    expect(services.scheduler.promptCount).toBe(0);
  });

  test('is scheduled if permission was granted', async () => {
    services.scheduler.permission = 'granted';
    await launchServices(services).reminders.syncSchedule();
    expect(services.scheduler.scheduledTimes).toHaveLength(9);
  });
});

describe('with reminders on', () => {
  beforeEach(() => services.reminders.setEnabled(true));

  test('turning off cancels all', async () => {
    await services.reminders.setEnabled(false);
    await expectTurnedOff(null);
  });

  test('interval changes to 60, 90 and 120 in quick succession leave exactly 7', async () => {
    await Promise.all(
      [60, 90, 120].map((intervalMinutes) => changeSettings(services, { intervalMinutes })),
    );
    expect(services.scheduler.scheduledTimes).toHaveLength(7);
  });

  test('a zone change schedules the same wall-clock times again', async () => {
    await changeSettings(services, { windowEnd: '12:00', intervalMinutes: 60 });
    services.scheduler.scheduledTimes = ['stale'];
    services.clock.timeZone = 'Europe/London';
    await services.reminders.syncSchedule();
    expect(services.scheduler.scheduledTimes).toEqual(['09:00', '10:00', '11:00', '12:00']);
  });

  test('a language change schedules the new texts', async () => {
    await changeSettings(services, { locale: 'ko' });
    expect(services.scheduler.scheduledTexts).toMatchObject({
      title: '한모금',
      actionTitle: '250ml 기록',
    });
  });

  test('a sync with nothing changed leaves the schedule, so no overdue reminder is skipped', async () => {
    const cancelAll = jest.spyOn(services.scheduler, 'cancelAll');
    await changeSettings(services, { goalMl: 2500 });
    expect(cancelAll).not.toHaveBeenCalled();
  });

  test('three days after the goal was reached, all are scheduled and none has logged', async () => {
    await addDrink(services, 2000);
    services.clock.setTime('2027-01-11T12:00:00+09:00');
    await launchServices(services).reminders.syncSchedule();

    expect(services.scheduler.scheduledTimes).toHaveLength(9);
    expect(await readEntries(services)).toHaveLength(1);
  });

  test('logging in the app dismisses displayed reminders', async () => {
    services.scheduler.isReminderDisplayed = true;
    await addDrink(services, 250);
    expect(services.scheduler.isReminderDisplayed).toBe(false);
  });
});
