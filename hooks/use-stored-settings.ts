import type { SettingsWithGoals } from '@/services/settings';

import { createRequiredContext } from './required-context';

export const [StoredSettingsContext, useStoredSettings] =
  createRequiredContext<SettingsWithGoals>('StoredSettingsContext');
