/** The `files` adapter in memory. `sharedFiles` records the name and content of each share. */
export function createFakeFiles() {
  const directories = new Map();
  const sharedFiles = [];
  const readText = ({ directoryName, fileName }) => directories.get(directoryName).get(fileName);

  const files = {
    directories,
    sharedFiles,
    readText,
    /** The number of appends that succeed before each later one rejects. */
    remainingAppendCount: Infinity,
    isAvailable: true,
    /** Settles the share: replace it to reject, or to keep the share sheet open. */
    closeShareSheet: async () => {},

    async createFile({ directoryName, fileName }) {
      if (!directories.has(directoryName)) directories.set(directoryName, new Map());
      directories.get(directoryName).set(fileName, '');
    },
    async appendText(file, text) {
      if (files.remainingAppendCount === 0) throw new Error(`Disk is full at "${file.fileName}"`);
      files.remainingAppendCount -= 1;
      directories.get(file.directoryName).set(file.fileName, readText(file) + text);
    },
    listDirectories: async () => Array.from(directories.keys()),
    deleteDirectory: async (directoryName) => directories.delete(directoryName),
    isSharingAvailable: async () => files.isAvailable,
    shareFile(file) {
      sharedFiles.push({ name: file.fileName, content: readText(file) });
      return files.closeShareSheet();
    },
  };
  return files;
}
