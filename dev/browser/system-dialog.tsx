import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useObservable } from '@/hooks/use-observable';
import { createObservable } from '@/utils/observable';
import type { ReactElement } from 'react';

type SystemDialog = {
  title: string;
  message: string;
  choices: string[];
  onClose: (choice: string) => void;
};

const currentDialog = createObservable<SystemDialog | null>(null);

/** Resolves to the pressed choice. */
export function showSystemDialog(
  title: string,
  message: string,
  choices: string[],
): Promise<string> {
  return new Promise((resolve) => {
    const onClose = (choice: string): void => {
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
    <Dialog title={dialog.title} message={dialog.message}>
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
