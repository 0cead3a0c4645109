import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// On Android, the receiving app can still be reading the file after the share sheet has closed.
const ANDROID_RETENTION_MS = 10 * 60 * 1000;

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

let retentionTimer = null;

function deleteSharedDirectory() {
  clearTimeout(retentionTimer);
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

export const files = {
  /** Resolves with `{ name, bytes }`, or null when the member cancels. `bytes` is null for a file over maxBytes. */
  async pickFile({ maxBytes }) {
    // There is no type filter, because file providers disagree about the MIME types of CSV and ZIP.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    try {
      return { name: assets[0].name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },

  /** Opens the share sheet. It resolves when the sheet closes, whether or not the member shared the file. */
  async shareFile({ name, mimeType, bytes }) {
    clearTimeout(retentionTimer);
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    } finally {
      if (Platform.OS === 'android') retentionTimer = setTimeout(deleteSharedDirectory, ANDROID_RETENTION_MS);
      else deleteSharedDirectory();
    }
  },

  async deleteSharedFiles() {
    deleteSharedDirectory();
  },
};
