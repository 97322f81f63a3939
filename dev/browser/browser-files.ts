import type { FileService } from '@/services/files';
import { nativeFiles } from '@/services/native/native-files';

/** Downloads a file in place of sharing it. */
export const browserFiles: FileService = {
  shareFile: async ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pickFile: nativeFiles.pickFile,
  readText: async ({ uri }) => (await fetch(uri)).text(),
  deleteCachedFiles: async () => undefined,
};
