import type { Services } from '@/services/services';
import { FAKE_BEHAVIORS, type FakeAds } from '@/test/fakes/fake-ads';
import { isCommit, type SqlFaults } from '@/test/fakes/sql-faults';
import { createObservable } from '@/utils/observable';

import { loadSampleData, resetData } from './sample-data';
import { generateRealisticEntries, generateUniformEntries } from './sample-entries';

/** The dev panel's buttons, by group title and label. */
export type DevCommands = Record<string, Record<string, () => unknown>>;

/** The key of `<Root>`: incrementing it remounts the app. */
export const launchCount = createObservable(0);

function relaunchApp(): void {
  launchCount.setValue(launchCount.getValue() + 1);
}

export function createDevCommands(
  services: Services,
  sqlFaults: SqlFaults,
  ads: FakeAds,
): DevCommands {
  function setSqlFault(shouldFail: SqlFaults['shouldFail']): void {
    sqlFaults.shouldFail = shouldFail;
  }

  function setBannerBehavior(behavior: FakeAds['bannerBehavior']): void {
    ads.bannerBehavior = behavior;
    relaunchApp();
  }

  function failNextRender(): void {
    const { readDay } = services.entryReader;
    services.entryReader.readDay = async (date) => {
      services.entryReader.readDay = readDay;
      // Today throws while rendering a day without its entry list.
      return Object.assign(await readDay(date), { latestEntries: null });
    };
    relaunchApp();
  }

  return {
    Data: {
      'No entries': () => loadSampleData(services, []),
      'Six weeks': () => loadSampleData(services, generateRealisticEntries(services.clock, 42)),
      'One year': () => loadSampleData(services, generateUniformEntries(services.clock, 365)),
      'Ten years': () => loadSampleData(services, generateUniformEntries(services.clock, 3650)),
      Reset: () => resetData(services).then(relaunchApp),
    },
    Faults: {
      'No faults': () => setSqlFault(() => false),
      'Fail writes': () => setSqlFault(isCommit),
      'Fail entry reads': () => setSqlFault((sql) => sql.includes('FROM entries')),
      'Fail to open': () => {
        setSqlFault(() => true);
        relaunchApp();
      },
      'Fail to render': failNextRender,
    },
    Ad: Object.fromEntries(
      FAKE_BEHAVIORS.map((behavior) => [behavior, () => setBannerBehavior(behavior)]),
    ),
  };
}
