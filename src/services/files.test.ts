import { Paths } from 'expo-file-system';

import { deviceFiles } from './files';

const downloadTestFile = (path) =>
  deviceFiles.downloadFile('https://tercet.test/guide.m4a', path, new AbortController().signal);

test('a download is found under the document directory', async () => {
  await downloadTestFile('members/1/guide.m4a');

  expect(await deviceFiles.findFileUri('members/1/guide.m4a')).toBe(
    Paths.join(Paths.document, 'members/1/guide.m4a'),
  );
});

test('deleting a directory removes its files', async () => {
  await downloadTestFile('members/2/guide.m4a');

  await deviceFiles.deleteDirectory('members/2');

  expect(await deviceFiles.findFileUri('members/2/guide.m4a')).toBeNull();
});

test('deleting a missing directory does nothing', async () => {
  await expect(deviceFiles.deleteDirectory('members/3')).resolves.toBeUndefined();
});
