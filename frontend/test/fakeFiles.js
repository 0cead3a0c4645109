/** Set `pickedFile` to the `{ name, bytes }` that the member chooses. While it is null, they cancel. */
export function createFakeFiles() {
  const files = {
    pickedFile: null,
    sharedFiles: [],

    async pickFile({ maxBytes }) {
      const file = files.pickedFile;
      return file?.bytes.length > maxBytes ? { ...file, bytes: null } : file;
    },

    async shareFile(file) {
      files.sharedFiles.push(file);
    },

    async deleteSharedFiles() {
      files.sharedFiles = [];
    },
  };
  return files;
}
