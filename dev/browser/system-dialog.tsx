import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useObservable } from '@/hooks/use-observable';
import { createObservable } from '@/utils/observable';
import type { ReactElement } from 'react';

type SystemDialog = {
  title: string;
  message: string;
  choices: string[];
  onClose: (choice: string | null) => void;
};

const currentDialog = createObservable<SystemDialog | null>(null);

/** Resolves to the pressed choice, or to null if the dialog is dismissed. */
export function showSystemDialog(
  title: string,
  message: string,
  choices: string[],
): Promise<string | null> {
  return new Promise((resolve) => {
    const onClose = (choice: string | null): void => {
      currentDialog.setValue(null);
      resolve(choice);
    };
    currentDialog.setValue({ title, message, choices, onClose });
  });
}

export function SystemDialogOutlet(): ReactElement | null {
  const dialog = useObservable(currentDialog);
  if (!dialog) return null;
  return (
    <Dialog title={dialog.title} message={dialog.message} onDismiss={() => dialog.onClose(null)}>
      {dialog.choices.map((choice) => (
        <Button
          key={choice}
          variant="secondary"
          label={choice}
          onPress={() => dialog.onClose(choice)}
        />
      ))}
    </Dialog>
  );
}
