import debounce from 'lodash/debounce';

/** A phone's share sheet covers the button, so a double tap opens it once. */
const SHARE_SHEET_OPEN_MS = 500;

function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Stands in for src/adapters/exportFiles: files are Blobs, and sharing downloads them. */
export function createDownloadFiles() {
  const directories = new Map();
  const downloaders = new Map();
  const getParts = ({ directoryName, fileName }) => directories.get(directoryName).get(fileName);

  return {
    async createFile({ directoryName, fileName }) {
      if (!directories.has(directoryName)) directories.set(directoryName, new Map());
      directories.get(directoryName).set(fileName, []);
      if (!downloaders.has(fileName)) {
        downloaders.set(
          fileName,
          debounce(downloadBlob, SHARE_SHEET_OPEN_MS, { leading: true, trailing: false }),
        );
      }
    },
    async appendText(file, text) {
      getParts(file).push(new Blob([text]));
    },
    listDirectories: async () => Array.from(directories.keys()),
    async deleteDirectory(directoryName) {
      directories.delete(directoryName);
    },
    isSharingAvailable: async () => true,
    async shareFile(file) {
      downloaders.get(file.fileName)(new Blob(getParts(file), { type: 'text/csv' }), file.fileName);
    },
  };
}
