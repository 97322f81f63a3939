import type { Adapters } from '../core-services';
import { nativeCrypto } from './native-crypto';
import { nativeDevice } from './native-device';
import { nativeFiles } from './native-files';
import { createNotificationScheduler } from './notification-scheduler';
import { openSqliteConnection } from './sqlite-connection';
import { systemClock } from './system-clock';

export function createNativeAdapters(): Adapters {
  return {
    openConnection: openSqliteConnection,
    clock: systemClock,
    crypto: nativeCrypto,
    device: nativeDevice,
    files: nativeFiles,
    scheduler: createNotificationScheduler(),
  };
}
