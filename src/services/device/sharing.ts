import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/types/services';

const SHARED_DIRECTORY = 'shared';

export async function shareFile({ fileName, mimeType, text }: SharedFile): Promise<void> {
  // The receiving app may read the file after `shareAsync` resolves, so it stays until the next share.
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
  if (directory.exists) directory.delete();
  directory.create();

  // Encoded here because `new File(directory, name)` leaves square brackets, which Android's URI parser rejects.
  const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
