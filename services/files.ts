import type { PickedFile } from '@/types/import';

export type ExportFile = { name: string; mimeType: string; text: string };

export type FileService = {
  /** Resolves in the same way whether the user shared the file or cancelled. */
  shareFile: (file: ExportFile) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  readText: (file: PickedFile) => Promise<string>;
  /** Deletes the cached copies of exported and picked files that were written before `cutoffMs`. */
  deleteCachedFiles: (cutoffMs: number) => Promise<void>;
};
