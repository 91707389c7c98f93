import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { createOutput } from './createOutput';
import { OutOfSpaceError } from './OutOfSpaceError';
import { phoneFiles } from './phoneFiles';
import { storedBytes } from './testing/platformContract';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

/** As both systems do, into a folder of the cache. */
function print() {
  const file = new File(Paths.cache, 'Print', '1.pdf');
  file.create({ intermediates: true });
  file.writeSync('%PDF');
  return { uri: file.uri, numberOfPages: 1 };
}

beforeEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  shareAsync.mockClear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  printToFileAsync.mockImplementation(async () => print());
  isAvailableAsync.mockResolvedValue(true);
});

test('a page is printed on A4 and moved from the cache to its path', async () => {
  const path = await createOutput().printToFile('<p>Page</p>', 'files/1/line #7 report');
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Page</p>', width: 595, height: 842, textZoom: 100 }),
  );
  expect(path).toBe('files/1/line #7 report.pdf');
  expect([String(await storedBytes(phoneFiles, path)), Paths.cache.size]).toEqual(['%PDF', 0]);
});

test('a print that cannot be stored, or that was killed, leaves nothing in the cache', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('ENOSPC'));
  await expect(createOutput().printToFile('', 'r')).rejects.toBeInstanceOf(OutOfSpaceError);
  expect(Paths.cache.size).toBe(0);
  print();
  createOutput();
  expect(Paths.cache.size).toBe(0);
});

test('a print that hangs is given up, the next one works, and a late one leaves nothing', async () => {
  jest.useFakeTimers();
  const output = createOutput();
  let finish;
  printToFileAsync.mockImplementationOnce(() => new Promise((resolve) => (finish = resolve)));
  const outcome = jest.fn();
  output.printToFile('', 'hung').catch(outcome);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(String(outcome.mock.calls)).toContain('did not finish');
  expect(await output.printToFile('', 'next')).toBe('next.pdf');
  finish(print());
  await jest.advanceTimersByTimeAsync(0);
  expect([await phoneFiles.list(''), Paths.cache.size, jest.getTimerCount()]).toEqual([['next.pdf'], 0, 0]);
});

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ['png', 'image/png', 'public.png'],
])('a %s goes to the share sheet as a file URL with its type', async (extension, mimeType, UTI) => {
  expect(await createOutput().share(`files/1/v1.2 #7 100%.${extension}`)).toBe(true);
  const [[url, options]] = shareAsync.mock.calls;
  expect(url).toBe(`${Paths.document.uri}store/files/1/v1.2%20%237%20100%25.${extension}`);
  expect(options).toEqual({ mimeType, UTI });
});

test('a name with brackets gets a URI that java.net.URI accepts', async () => {
  await createOutput().share('files/1/line [v2] ^|.csv');
  expect(shareAsync.mock.calls[0][0]).toBe(`${Paths.document.uri}store/files/1/line%20%5Bv2%5D%20%5E%7C.csv`);
});

test('without sharing, it says so and the file stays', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await phoneFiles.write('a.csv', '1');
  expect([await createOutput().share('a.csv'), await phoneFiles.exists('a.csv')]).toEqual([false, true]);
  expect(shareAsync).not.toHaveBeenCalled();
});
