import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { lineFile } from '@/src/libs/delivery/testing/lineFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
// The router's test library swaps Reanimated for a mock that swipeable rows cannot use.
jest.dontMock('react-native-reanimated');

const patient = { timeout: 5000 };
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, patient));

function put(uri, bytes) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(bytes);
  return { uri, size: bytes.length };
}

test('three picked lines become one table and one shared PDF', async () => {
  const folder = Platform.select({ android: 'content://documents', ios: 'file:///mock/Inbox' });
  const assets = [4000, 2000, 4000].map((sampleIntervalUs, at) => ({
    name: `line${at}.sgy`,
    ...put(`${folder}/line${at}.sgy`, lineFile(at, { sampleIntervalUs, traces: 30 })),
  }));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  printToFileAsync.mockImplementation(async () => put('file:///mock/cache/Print/a.pdf', new Uint8Array(9)));

  await renderRouter('./app');
  await press('Open a SEG-Y file');
  await screen.findByText('3 files imported', {}, patient);
  await press('Table and report');
  await press('Table', 'radio');
  await screen.findByRole('button', { name: /^File line1\.sgy, QC Pass, Interval ≠ 2,000 µs/ }, patient);
  await press('Share report');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), patient);
  expect(decodeURI(shareAsync.mock.calls[0][0])).toMatch(/Delivery of 3 files report\.pdf$/);
  expect(printToFileAsync.mock.calls[0][0].html).toContain('1 of 3 files needs attention');
});
