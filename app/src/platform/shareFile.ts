// The share sheet needs a file on disk. It holds children's records unencrypted, so it is deleted
// as soon as the receiving app has had its chance to read it.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { SharedFile } from './shareFile.types';

// On Android the sheet returns while an app such as Drive is still reading in the background.
const ANDROID_READING_TIME_MS = 2 * 60_000;

const outbox = () => new Directory(Paths.cache, 'outbox');

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** For launch and sign-out: deletes what an interrupted share left behind. */
export const clearSharedFiles = () => remove(outbox());

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const folder = new Directory(outbox(), randomUUID());
  try {
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    if (Platform.OS === 'android') setTimeout(() => remove(folder), ANDROID_READING_TIME_MS);
    else remove(folder);
  }
}
