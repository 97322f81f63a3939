import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormSave } from './use-form-save';

export type SheetProps = {
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClosed: () => void;
};

/** A question shown over the sheet before a destructive action. */
type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
};

export type SheetControl = SheetProps & {
  isOpen: boolean;
  closeSheet: () => void;
  /** Closes the sheet after `write` commits. On failure the sheet stays open and says so. */
  saveAndClose: (write: () => Promise<unknown>) => void;
  failureCount: number;
  confirmation: Confirmation | null;
  setConfirmation: (confirmation: Confirmation | null) => void;
};

export function useSheetControl(onClosed: () => void): SheetControl {
  const [isOpen, setIsOpen] = useState(true);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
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
    confirmation,
    setConfirmation: (value) => {
      Keyboard.dismiss();
      setConfirmation(value);
    },
    saveAndClose: (write) => saveOnce(() => write().then(closeSheet)),
  };
}
