import { nativeCrypto } from '@/services/native/native-crypto';
import { openSqliteConnection } from '@/services/native/sqlite-connection';
import { systemClock } from '@/services/native/system-clock';

import type { Host } from '../host';
import { createBrowserDevice } from './browser-device';
import { browserFiles } from './browser-files';
import { createBrowserReminders } from './browser-reminders';
import { HtmlDateTimePicker } from './html-date-time-picker';
import { SystemDialogOutlet } from './system-dialog';

export function createBrowserHost(): Host {
  const { scheduler, commands } = createBrowserReminders();
  return {
    adapters: {
      openConnection: openSqliteConnection,
      clock: systemClock,
      crypto: nativeCrypto,
      device: createBrowserDevice(),
      files: browserFiles,
      scheduler,
    },
    DateTimePicker: HtmlDateTimePicker,
    commands,
    systemUi: <SystemDialogOutlet />,
  };
}
