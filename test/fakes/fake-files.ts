import type { ExportFile, FileService } from '@/services/files';
import type { PickedFile } from '@/types/import';

export type FakeFiles = FileService & {
  sharedFiles: ExportFile[];
  /** Makes `text` the file that the picker returns from now on. */
  selectFile: (text: string) => PickedFile;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: ExportFile[] = [];
  const textsByUri = new Map<string, string>();
  let selectedFile: PickedFile | null = null;

  return {
    sharedFiles,
    selectFile: (text) => {
      selectedFile = {
        name: 'picked-file',
        uri: `memory:${textsByUri.size}`,
        sizeBytes: text.length,
      };
      textsByUri.set(selectedFile.uri, text);
      return selectedFile;
    },

    shareFile: async (file) => void sharedFiles.push(file),
    pickFile: async () => selectedFile,
    readText: async ({ uri }) => {
      const text = textsByUri.get(uri);
      if (text === undefined) throw new Error(`No file has uri=${uri}`);
      return text;
    },
    deleteCachedFiles: async () => undefined,
  };
}
