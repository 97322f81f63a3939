import { useServices } from '@/hooks/use-services';
import { type SheetControl, useSheetControl } from '@/hooks/use-sheet-control';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import type { StoredSettings } from '@/types/model';

type SettingsSheet = {
  settings: StoredSettings;
  sheet: SheetControl;
  /** Closes the sheet after `changes` have committed. */
  saveSettings: (changes: Partial<StoredSettings>) => void;
};

export function useSettingsSheet(onClosed: () => void): SettingsSheet {
  const services = useServices();
  const { settings } = useStoredSettings();
  const sheet = useSheetControl(onClosed);
  return {
    settings,
    sheet,
    saveSettings: (changes) => sheet.saveAndClose(() => services.settings.updateSettings(changes)),
  };
}
