import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from '../native-files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv(text) {
  await nativeFiles.shareFile({ name: 'drinks.csv', mimeType: 'text/csv', text });
  return new File(shareAsync.mock.lastCall[0]);
}

test('an export is shared from the cache with its extension and MIME type', async () => {
  await shareCsv('id');
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/cache\/exports\/drinks\.csv$/),
    { mimeType: 'text/csv' },
  );
});

test('a second export of the day replaces the first', async () => {
  await shareCsv('first export');
  expect(await nativeFiles.readText(await shareCsv('second'))).toBe('second');
});

test.each([
  [1, false],
  [0, true],
])('with a cutoff %i ms after its modification time, exists is %s', async (offsetMs, expected) => {
  const file = await shareCsv('id');
  await nativeFiles.deleteCachedFiles(file.lastModified + offsetMs);
  expect(file.exists).toBe(expected);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await nativeFiles.pickFile()).toBeNull();
});
