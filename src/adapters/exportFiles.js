import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

function getExportDirectory(...pathSegments) {
  return new Directory(Paths.cache, 'exports', ...pathSegments);
}

function getExportFile({ directoryName, fileName }) {
  return new File(getExportDirectory(directoryName), fileName);
}

/** Export files in the cache directory, and the system share sheet. */
export const exportFiles = {
  async createFile(file) {
    getExportDirectory(file.directoryName).create({ intermediates: true, idempotent: true });
    getExportFile(file).create();
  },

  async appendText(file, text) {
    const bytes = new TextEncoder().encode(text);
    // iOS appends with FileHandle.write, which raises a native exception on a full disk.
    if (bytes.length > Paths.availableDiskSpace) {
      throw new Error(`No disk space for ${bytes.length} bytes of fileName "${file.fileName}"`);
    }
    getExportFile(file).write(bytes, { append: true });
  },

  async listDirectories() {
    const rootDirectory = getExportDirectory();
    return rootDirectory.exists ? rootDirectory.list().map((entry) => entry.name) : [];
  },

  async deleteDirectory(directoryName) {
    const directory = getExportDirectory(directoryName);
    if (directory.exists) directory.delete();
  },

  isSharingAvailable: isAvailableAsync,

  shareFile: (file) =>
    shareAsync(getExportFile(file).uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    }),
};
