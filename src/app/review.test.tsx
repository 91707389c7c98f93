import { printToFileAsync } from 'expo-print';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { copiedFile } from '@/src/libs/platform/copiedFile';
import { stackBytes } from '@/src/libs/segy/testing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'Print', '1.pdf');
    file.create({ intermediates: true });
    return { uri: file.uri };
  }),
}));

// The router's test library swaps Reanimated for a mock that swipeable rows cannot use. So the app is
// loaded only after this line.
jest.dontMock('react-native-reanimated');

let library, id;
const openScreen = (name) => renderRouter('./app', { initialUrl: `/file/${id}/${name}` });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeAll(async () => {
  const { services } = await require('./startServices').startServices();
  library = services.library;
  const bytes = stackBytes({ formatCode: 1 });
  const open = async () => ({
    size: bytes.length,
    read: async (at, length) => bytes.subarray(at, at + length),
    async close() {},
  });
  const picked = copiedFile(services.platform.files, { name: 'line 7.sgy', size: bytes.length, open });
  id = await library.importFile(picked, { signal: new AbortController().signal });
});

beforeEach(jest.clearAllMocks);

test('a failed save of a note is shown, keeps the text, and can be tried again', async () => {
  await openScreen('notes');
  jest.spyOn(library.notes, 'save').mockRejectedValueOnce(new Error('full'));
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Query it');
  expect(await screen.findByText('The note is not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Query it');
  await press('Try again');
  await waitFor(() => expect(screen.queryByText('The note is not saved')).toBeNull());
  expect(await library.notes.load(id)).toBe('Query it');
});

test('Generate prints the previewed page once, and Share hands that PDF to the system', async () => {
  await library.notes.save(id, 'Accepted');
  await openScreen('report');
  await press('Generate');
  await screen.findByText('Report generated');
  await press('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/line%207%20report\.pdf$/),
      expect.anything(),
    ),
  );

  const preview = screen.getByLabelText('Report preview').props;
  expect(preview.source.html).toContain('Accepted');
  expect(printToFileAsync.mock.calls.map(([{ html }]) => html)).toEqual([preview.source.html]);
  expect(preview.javaScriptEnabled).toBe(false);
  expect(
    ['about:blank', 'https://example.invalid/'].map((url) => preview.onShouldStartLoadWithRequest({ url })),
  ).toEqual([true, false]);
});

test('a failed print is shown, and without sharing the app says that the report stays saved', async () => {
  await openScreen('report');
  printToFileAsync.mockRejectedValueOnce(new Error('No renderer'));
  await press('Share');
  expect(await screen.findByText('The report was not generated')).toBeOnTheScreen();
  isAvailableAsync.mockResolvedValueOnce(false);
  await press('Share');
  expect(await screen.findByText('line 7 report.pdf stays saved in the app.')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
