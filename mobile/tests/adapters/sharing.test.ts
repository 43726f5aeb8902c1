import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '@/adapters/sharing';
import { fileContents, mockDownload, resetFileSystem } from './support/fakeFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'report.csv', mimeType: 'text/csv' };
const PDF_FILE = { name: 'report.pdf', mimeType: 'application/pdf' };
const PDF_SOURCE = { url: 'https://api.example.com/reports/1', headers: {} };

beforeEach(() => {
  resetFileSystem();
  shareAsync.mockReset().mockResolvedValue();
});

function getLastShare() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, content: fileContents.get(uri) };
}

it('shares text as a file with the given name and type', async () => {
  await sharing.shareTextFile(CSV_FILE, 'Site,Score');

  expect(getLastShare()).toEqual({ ...CSV_FILE, content: 'Site,Score' });
});

it('replaces an earlier text file of the same name', async () => {
  await sharing.shareTextFile(CSV_FILE, 'January');

  await sharing.shareTextFile(CSV_FILE, 'May');

  expect(getLastShare().content).toBe('May');
});

it('shares a download as a file with the given name and type', async () => {
  mockDownload({ content: '%PDF' });

  await sharing.shareDownloadedFile(PDF_FILE, PDF_SOURCE);

  expect(getLastShare()).toEqual({ ...PDF_FILE, content: '%PDF' });
});

it.each([
  ['The Internet connection appears to be offline.', 'unreachable'],
  ['Unable to download a file: response has status 503', 'server_error'],
  ['Unable to download a file: response has status: 500', 'server_error'],
  ['Unable to download a file: response has status: 401', 'unauthenticated'],
  ['Unable to download a file: response has status 404', 'rejected'],
])('reports the download error "%s" as %s', async (message, expectedKind) => {
  mockDownload({ error: new Error(message) });

  await expect(sharing.shareDownloadedFile(PDF_FILE, PDF_SOURCE)).rejects.toMatchObject({
    kind: expectedKind,
  });

  expect(shareAsync).not.toHaveBeenCalled();
});

it('resolves although the share sheet never settles', async () => {
  shareAsync.mockReturnValue(new Promise(() => {}));

  const share = sharing.shareTextFile(CSV_FILE, 'Site,Score');
  await jest.runAllTimersAsync();

  await expect(share).resolves.toBeUndefined();
});

it('rejects when the share sheet cannot be presented', async () => {
  shareAsync.mockRejectedValue(new Error('Failed to share'));

  await expect(sharing.shareTextFile(CSV_FILE, 'Site,Score')).rejects.toThrow('Failed to share');
});

it('shares plain text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('https://api.example.com/portal/abc');

  expect(Share.share).toHaveBeenCalledWith({ message: 'https://api.example.com/portal/abc' });
});
