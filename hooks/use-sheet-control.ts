import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormSave } from './use-form-save';

export type SheetProps = {
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClosed: () => void;
};

export type SheetControl = SheetProps & {
  isOpen: boolean;
  closeSheet: () => void;
  /** Closes the sheet after `write` commits. On failure the sheet stays open and says so. */
  saveAndClose: (write: () => Promise<unknown>) => void;
  failureCount: number;
};

export function useSheetControl(onClosed: () => void): SheetControl {
  const [isOpen, setIsOpen] = useState(true);
  const { saveOnce, failureCount } = useFormSave();

  function closeSheet(): void {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  return {
    isOpen,
    onClosed,
    closeSheet,
    failureCount,
    saveAndClose: (write) => saveOnce(() => write().then(closeSheet)),
  };
}
