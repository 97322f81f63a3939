import type { ConsentChoices } from '@/types/model';
import { createObservable, type Observable } from '@/utils/observable';

import type { SettingsService } from './settings';

export const DECLINED_CHOICES: ConsentChoices = { personalizedAds: false, diagnostics: false };

export type ConsentService = {
  /** The consent sheet renders while this is true, and sets it to false after closing. */
  isFormOpen: Observable<boolean>;
  saveChoices: (choices: ConsentChoices) => Promise<void>;
  /** Resolves after the form closes. Dismissing declines, unless earlier choices exist. */
  showForm: () => Promise<void>;
  hasChoices: () => Promise<boolean>;
};

export function createConsentService(settings: SettingsService): ConsentService {
  const isFormOpen = createObservable(false);

  function saveChoices(choices: ConsentChoices): Promise<void> {
    return settings.updateSettings({ ...choices, consentShown: true });
  }

  async function hasChoices(): Promise<boolean> {
    return (await settings.readSettings()).consentShown;
  }

  function waitUntilClosed(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = isFormOpen.subscribe((isOpen) => {
        if (isOpen) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    isFormOpen,
    saveChoices,
    hasChoices,
    showForm: async () => {
      isFormOpen.setValue(true);
      await waitUntilClosed();
      if (!(await hasChoices())) await saveChoices(DECLINED_CHOICES);
    },
  };
}
