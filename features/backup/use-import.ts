import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useFormSave } from '@/hooks/use-form-save';
import { useServices } from '@/hooks/use-services';
import type { ImportPreview, ImportSummary } from '@/services/importer';
import type { DateOrder, PickedFile } from '@/types/import';
import { AmbiguousDateOrderError, ImportFileError } from '@/utils/import/errors';

type ImportState =
  | { phase: 'reading' | 'saving'; progress: number }
  | { phase: 'dateOrder'; sampleDate: string; chooseDateOrder: (order: DateOrder) => void }
  | { phase: 'error'; error: ImportFileError }
  | { phase: 'preview'; preview: ImportPreview; failureCount: number; confirmImport: () => void }
  | { phase: 'done'; summary: ImportSummary };

export function useImport(pickedFile: PickedFile): ImportState {
  const { importer } = useServices();
  const { saveOnce, failureCount } = useFormSave();
  const [progress, setProgress] = useState(0);
  const [dateOrder, chooseDateOrder] = useState<DateOrder>();

  const { data: preview, error } = useQuery({
    queryKey: ['importPreview', pickedFile, dateOrder],
    queryFn: () => importer.previewImport(pickedFile, setProgress, dateOrder),
    // A preview holds every row of the file, so it is released with the screen.
    gcTime: 0,
    structuralSharing: false,
  });
  const commit = useMutation({
    mutationFn: ({ file }: ImportPreview) => importer.commitImport(file, setProgress),
    onMutate: () => setProgress(0),
    gcTime: 0,
  });

  if (commit.data) return { phase: 'done', summary: commit.data };
  if (commit.isPending) return { phase: 'saving', progress };
  if (preview) {
    const confirmImport = (): void => saveOnce(() => commit.mutateAsync(preview));
    return { phase: 'preview', preview, failureCount, confirmImport };
  }
  if (!error) return { phase: 'reading', progress };
  if (error instanceof AmbiguousDateOrderError) {
    return { phase: 'dateOrder', sampleDate: error.sampleDate, chooseDateOrder };
  }
  return {
    phase: 'error',
    error: error instanceof ImportFileError ? error : new ImportFileError('unreadable'),
  };
}
