import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareGpx(fileName: string) {
  await shareFile({ fileName, mimeType: 'application/gpx+xml', text: '<gpx/>' });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  return { uri, options };
}

test('the share sheet receives a file with the text and its MIME type', async () => {
  const { uri, options } = await shareGpx('Mam Tor.gpx');

  expect(await new File(uri).text()).toBe('<gpx/>');
  expect(options.mimeType).toBe('application/gpx+xml');
});

test('a file name with brackets and emoji becomes a valid URI', async () => {
  const { uri } = await shareGpx('Edale [wet] 🐑.gpx');

  expect(uri).toMatch(/\/cache\/shared\/Edale%20%5Bwet%5D%20%F0%9F%90%91\.gpx$/);
});

test('the previous shared file is deleted', async () => {
  const { uri } = await shareGpx('First.gpx');

  await shareGpx('Second.gpx');

  expect(new File(uri).exists).toBe(false);
});
