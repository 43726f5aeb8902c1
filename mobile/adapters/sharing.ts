import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { downloadFile } from './files';
import type { SharingAdapter } from './types/serviceAdapters';

const PRESENTATION_TIMEOUT_MS = 500;

/**
 * Waits only long enough to see a failure to present the sheet. `shareRequest` otherwise settles
 * when the sheet closes, and on iOS never if the chosen target is cancelled.
 */
async function waitForPresentation(shareRequest: Promise<unknown>): Promise<void> {
  const timeout = new Promise((resolve) => setTimeout(resolve, PRESENTATION_TIMEOUT_MS));
  await Promise.race([shareRequest, timeout]);
}

function resolveSharedFile(name: string): File {
  return new File(Paths.cache, 'shared', name);
}

export const sharing: SharingAdapter = {
  async shareTextFile({ name, mimeType }, content) {
    const file = resolveSharedFile(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await waitForPresentation(shareAsync(file.uri, { mimeType }));
  },
  async shareDownloadedFile({ name, mimeType }, source) {
    const file = resolveSharedFile(name);
    await downloadFile(source, file);
    await waitForPresentation(shareAsync(file.uri, { mimeType }));
  },
  shareText: (text) => waitForPresentation(Share.share({ message: text })),
};
