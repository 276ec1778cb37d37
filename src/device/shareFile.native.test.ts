import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet is given a file with the latest export of that name', async () => {
  const name = 'The Bakery.txt';
  await shareFile({ name, mimeType: 'text/plain', bytes: new Uint8Array([1, 2, 3, 4]) });
  await shareFile({ name, mimeType: 'text/plain', bytes: new Uint8Array([5, 6]) });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect(options).toEqual({ mimeType: 'text/plain', dialogTitle: name });
  expect(new File(uri).name).toBe(name);
  expect([...(await new File(uri).bytes())]).toEqual([5, 6]);
});
