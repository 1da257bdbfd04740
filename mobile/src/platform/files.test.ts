import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { beforeEach, expect, test, vi } from 'vitest';
import { pickFile } from './pick-file';
import { forgetSharedFiles, shareFile } from './share-file';

const disk = vi.hoisted(() => new Map<string, Buffer>());

vi.unmock('./pick-file');
vi.unmock('./share-file');
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));
vi.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: vi.fn(),
  keepLocalCopy: vi.fn(),
}));
vi.mock('@dr.pogodin/react-native-fs', () => {
  // Like the library, it drops the scheme and decodes nothing.
  const pathOf = address => address.replace('file://', '');
  const under = address => [...disk.keys()].filter(path => path.startsWith(pathOf(address)));
  return {
    CachesDirectoryPath: '/cache',
    exists: async address => under(address).length > 0,
    mkdir: async () => {},
    stat: async address => ({ size: disk.get(pathOf(address)).length }),
    readFile: async (address, encoding) => disk.get(pathOf(address)).toString(encoding),
    writeFile: async (address, text) => disk.set(pathOf(address), Buffer.from(text)),
    unlink: async address => under(address).forEach(path => disk.delete(path)),
  };
});

beforeEach(() => disk.clear());

/** A cloud drive may give no size. */
function offer(bytes: Uint8Array, size: number | null = null) {
  vi.mocked(pick).mockResolvedValue([{ uri: 'content://drive/7', name: 'São João.kmz', size }]);
  vi.mocked(keepLocalCopy).mockImplementation(async ({ files: [{ fileName }] }) => {
    disk.set(`/cache/1/${fileName}`, Buffer.from(bytes));
    return [{ status: 'success', localUri: encodeURI(`file:///cache/1/${fileName}`) }];
  });
  return pickFile();
}

const failCopy = (copyError: string) =>
  vi.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', copyError }]);

test('a picked file is read byte for byte up to the limit, and leaves no copy', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const file = await offer(bytes);
  expect([file.name, await file.read(256)]).toEqual(['São João.kmz', bytes]);
  expect([await file.read(255), disk.size]).toEqual([null, 0]);
});

test('a file known to be too large is not even copied', async () => {
  const file = await offer(new Uint8Array(9), 9);
  failCopy('No space left on device');
  expect(await file.read(8)).toBeNull();
  await expect(file.read(9)).rejects.toThrow('No space');
});

test('an empty file reads as empty, though Android refuses to copy it', async () => {
  const file = await offer(new Uint8Array());
  failCopy('No data was copied to the destination file');
  expect(await file.read(8)).toEqual(new Uint8Array());
});

test('closing the picker is no failure', async () => {
  vi.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toBeNull();
  vi.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('a shared file is at the address handed over, until the next one or an erase', async () => {
  await shareFile({ name: 'first.json', mimeType: 'application/json', text: '{}' });
  await shareFile({ name: 'Ruta #40.gpx', mimeType: 'application/gpx+xml', text: 'São João' });
  const [{ url, ...options }] = vi.mocked(Share.open).mock.lastCall;
  const path = decodeURIComponent(new URL(url).pathname);
  expect([...disk]).toEqual([[path, Buffer.from('São João')]]);
  expect(options).toEqual({ type: 'application/gpx+xml', failOnCancel: false });

  await forgetSharedFiles();
  expect(disk.size).toBe(0);
});
