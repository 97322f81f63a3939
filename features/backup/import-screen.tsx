import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { PickedFile } from '@/types/import';
import type { StackParamList } from '@/types/navigation';

import { ImportPreviewStep } from './import-preview-step';
import {
  DateOrderStep,
  ImportErrorStep,
  ImportProgressStep,
  ImportResultStep,
} from './import-status-steps';
import { useImport } from './use-import';

function ImportFlow({ pickedFile }: { pickedFile: PickedFile }): ReactElement {
  const state = useImport(pickedFile);
  switch (state.phase) {
    case 'reading':
    case 'saving':
      return <ImportProgressStep phase={state.phase} progress={state.progress} />;
    case 'dateOrder':
      return <DateOrderStep sampleDate={state.sampleDate} onChoose={state.chooseDateOrder} />;
    case 'error':
      return <ImportErrorStep code={state.error.code} detail={state.error.detail} />;
    case 'preview':
      return (
        <ImportPreviewStep
          fileName={pickedFile.name}
          preview={state.preview}
          failureCount={state.failureCount}
          onConfirm={state.confirmImport}
        />
      );
    case 'done':
      return <ImportResultStep summary={state.summary} />;
  }
}

export function ImportScreen({
  route,
}: NativeStackScreenProps<StackParamList, 'Import'>): ReactElement {
  const { pickedFile } = route.params;
  if (!pickedFile) return <ImportErrorStep code="unreadable" />;
  // Each pick has its own uri, so choosing another file starts the flow afresh.
  return <ImportFlow key={pickedFile.uri} pickedFile={pickedFile} />;
}
