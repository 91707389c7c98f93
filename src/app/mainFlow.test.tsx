import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { watchBackButton } from '@/components/testing/watchBackButton';
import { serveFont } from '@/src/components/display/testing/serveFont';
import { stackBytes, stackTraces, withHeader } from '@/src/libs/segy/testing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// The router's test library swaps Reanimated for a mock that swipeable rows cannot use.
jest.dontMock('react-native-reanimated');
beforeAll(serveFont);

const patient = { timeout: 5000 };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, patient));
const see = async (text) => expect((await screen.findAllByText(text, {}, patient))[0]).toBeOnTheScreen();
const back = () => act(async () => router.back());

async function pick(name, bytes) {
  const uri = Platform.select({ android: `content://documents/${name}`, ios: `file:///mock/Inbox/${name}` });
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name, size: bytes.length }] });
  await press('Open a SEG-Y file');
  return file;
}

test('a file is picked, read, remapped, checked, drawn and deleted through the real routes', async () => {
  const pressBack = watchBackButton();
  await renderRouter('./app');
  await pick('notes.txt', Buffer.from('Not seismic'));
  await see('Not a valid SEG-Y file');
  await press('OK');

  const traces = withHeader(stackTraces(), (_, header) => ({ 9: header[189], 189: 0 }));
  const original = await pick('line.sgy', stackBytes({ traces, text: ['C 1 NORTH SEA'] }));
  await press(/^line\.sgy/);
  await see('big-endian');

  await press('Text Header');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled(), patient);
  await press('Copy');
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('C 1 NORTH SEA'));
  await back();
  await press('Binary Header');
  await see('3217–3218');
  await back();

  await press('Trace Inventory');
  await press('Byte Mapping');
  await fireEvent.changeText(await screen.findByLabelText('Inline start byte'), '9');
  if (Platform.OS === 'android') {
    await pressBack();
    await press('Keep editing');
  }
  await press('Save');
  await press(/^Trace 9, Inline 101, Crossline 200/);
  await see('Field record');
  await press('Show in Display');
  await press('Controls');
  await (Platform.OS === 'android' ? pressBack() : press('Close controls'));
  await screen.findByRole('button', { name: 'Controls' }, patient);
  await back();
  await back();

  await press(/^QC/);
  await see('100% of 48 cells');
  await back();
  await back();

  await press('Rename or delete line.sgy');
  await press('Delete');
  await see('Delete line.sgy?');
  await press('Delete');
  await see('No files yet');
  expect(Paths.document.size).toBe(0);
  // Android names the user's own file. iOS hands over a copy, which is moved.
  expect(new File(original.uri).exists).toBe(Platform.OS === 'android');
});

test('a refused file is held for Read as…, and no copy outlives the choice', async () => {
  const uncounted = stackBytes({ binary: { 3221: 0 }, traces: withHeader(stackTraces(), { 115: 0 }) });
  // Android's copy is made in the cache, and iOS's by the picker.
  const isHeld = ({ uri }) => (Platform.OS === 'android' ? Paths.cache.size > 0 : new File(uri).exists);
  await renderRouter('./app');

  const dropped = await pick('uncounted.sgy', uncounted);
  await see('Not a valid SEG-Y file');
  expect(isHeld(dropped)).toBe(true);
  await press('OK');
  expect(isHeld(dropped)).toBe(false);

  const kept = await pick('uncounted.sgy', uncounted);
  await press('Read as…');
  await fireEvent.changeText(await screen.findByLabelText('Samples per trace', {}, patient), '30');
  await see(/^Finds 48 traces/);
  await press('Import');
  await screen.findByRole('button', { name: /^uncounted\.sgy/ }, patient);
  expect(isHeld(kept)).toBe(false);
});
