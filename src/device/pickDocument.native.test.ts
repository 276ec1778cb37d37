import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { MAX_FILE_BYTES } from '../../core/plans/limits';
import { pickDocument } from './pickDocument';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const offer = (bytes: Uint8Array, size?: number) => {
  const copy = new File(Paths.cache, 'copy.txt');
  copy.write(bytes);
  const asset = { name: 'Act [1].txt', uri: copy.uri, size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return copy;
};

it('gives nothing when the picker is closed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});

it('reads a file of the largest size under its own name, and leaves no copy behind', async () => {
  const copy = offer(new Uint8Array(MAX_FILE_BYTES).fill(65), MAX_FILE_BYTES);
  const picked = await pickDocument();
  expect([picked?.name, picked?.bytes.length, picked?.bytes[0]]).toEqual(['Act [1].txt', MAX_FILE_BYTES, 65]);
  expect(copy.exists).toBe(false);
});

it.each([MAX_FILE_BYTES + 1, undefined])('refuses a larger file unread, when its stated size is %s', async (size) => {
  const copy = offer(new Uint8Array(MAX_FILE_BYTES + 1), size);
  const read = jest.spyOn(File.prototype, 'bytes');
  await expect(pickDocument()).rejects.toThrow('file_too_large');
  expect(read).not.toHaveBeenCalled();
  expect(copy.exists).toBe(false);
});
