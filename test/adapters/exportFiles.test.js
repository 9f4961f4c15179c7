import { Directory, File, Paths } from 'expo-file-system';
import SharingModule from 'expo-sharing/build/SharingNativeModule';

import { exportFiles } from '../../src/adapters/exportFiles';

// The JavaScript of both packages is real. Below it are the in-memory file system that
// expo-file-system ships for Jest, and a mock of expo-sharing's native module.
jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  __esModule: true,
  default: { shareAsync: jest.fn(async () => {}) },
}));

const FILE = { directoryName: '1_a', fileName: 'pvt.csv' };

function getCacheFile() {
  return new File(Paths.cache, 'exports', '1_a', 'pvt.csv');
}

afterEach(() => {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
});

test('appends UTF-8 chunks, with their BOM, to a file in the cache directory', async () => {
  await exportFiles.createFile(FILE);
  await exportFiles.appendText(FILE, '\uFEFFa\r\n');
  await exportFiles.appendText(FILE, '李');
  expect(Buffer.from(await getCacheFile().bytes()).toString('hex')).toBe('efbbbf610d0ae69d8e');
});

test('rejects an append that the disk has no room for', async () => {
  await exportFiles.createFile(FILE);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(2);
  await expect(exportFiles.appendText(FILE, 'abc')).rejects.toThrow('No disk space');
});

test('lists no directory before the first export', async () => {
  expect(await exportFiles.listDirectories()).toEqual([]);
});

test('lists one directory for the two files of an export', async () => {
  await exportFiles.createFile(FILE);
  await exportFiles.createFile({ ...FILE, fileName: 'other.csv' });
  expect(await exportFiles.listDirectories()).toEqual(['1_a']);
});

test('deletes a directory with its files', async () => {
  await exportFiles.createFile(FILE);
  await exportFiles.deleteDirectory('1_a');
  expect(getCacheFile().exists).toBe(false);
});

test('ignores the deletion of a directory that was never created', async () => {
  await expect(exportFiles.deleteDirectory('2_b')).resolves.toBeUndefined();
});

test('shares the file URI as text/csv', async () => {
  await exportFiles.shareFile(FILE);
  expect(SharingModule.shareAsync).toHaveBeenCalledWith(
    getCacheFile().uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
