import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../files';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function listCachedFiles(directoryName: string): File[] {
  const directory = new Directory(Paths.cache, directoryName);
  return directory.exists ? directory.list().filter((item) => item instanceof File) : [];
}

export const nativeFiles: FileService = {
  shareFile: async ({ name, mimeType, text }) => {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  pickFile: async () => {
    // Android providers label CSV and JSON inconsistently, so the content decides the format.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return { name: asset.name, uri: asset.uri, sizeBytes: asset.size ?? new File(asset.uri).size };
  },

  readText: ({ uri }) => new File(uri).text(),

  deleteCachedFiles: async (cutoffMs) => {
    for (const file of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME].flatMap(listCachedFiles)) {
      if ((file.lastModified ?? 0) < cutoffMs) file.delete();
    }
  },
};
