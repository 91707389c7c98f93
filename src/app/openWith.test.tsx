import { Directory, File } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { serveFont } from '@/src/components/display/testing/serveFont';
import { stackBytes } from '@/src/libs/segy/testing';

// The router's test library swaps Reanimated for a mock that swipeable rows cannot use.
jest.dontMock('react-native-reanimated');
beforeAll(serveFont);

const ios = Platform.OS === 'ios';
const INBOX = 'file:///mock/document/Inbox';
const patient = { timeout: 5000 };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, patient));
const see = async (text) => expect((await screen.findAllByText(text, {}, patient))[0]).toBeOnTheScreen();

/** What each system gives for a mail's attachment. Android's URI has no name, but its provider knows one. */
const providerNames = new Map();
function attachment(name, bytes) {
  const uri = ios ? `${INBOX}/${encodeURIComponent(name)}` : `content://mail/parts/${providerNames.size}`;
  providerNames.set(uri, name);
  if (bytes) {
    new File(uri).create({ intermediates: true });
    new File(uri).writeSync(bytes);
  }
  return uri;
}

test('a file that is opened with the app is imported, at a cold start and later', async () => {
  const realCopy = File.prototype.copy;
  jest.spyOn(File.prototype, 'copy').mockImplementation(function (to) {
    return realCopy.call(this, to instanceof Directory ? new File(to, providerNames.get(this.uri)) : to);
  });
  const expoLinking = jest.requireMock('expo-linking');
  let onLink;
  jest.spyOn(expoLinking, 'addEventListener').mockImplementation((_, listener) => {
    onLink = listener;
    return { remove() {} };
  });
  const open = (url) => act(async () => onLink({ url }));
  if (ios) attachment('left by a kill.sgy', stackBytes());

  const first = attachment('line 7.sgy', stackBytes());
  jest.spyOn(...(ios ? [expoLinking, 'getLinkingURL'] : [Linking, 'getInitialURL'])).mockReturnValue(first);
  // Without a URL of its own, the router asks the system.
  await renderRouter('./app', { initialUrl: null });
  await press(/^line 7\.sgy/);
  await see('big-endian');

  await open(attachment('line 8.sgy', stackBytes()));
  await see('line 8.sgy');
  expect(router.canGoBack()).toBe(false);

  await open('seismicdataviewer://settings');
  await see('Delete all files');
  await open(attachment('minutes.txt', Buffer.from('Not seismic')));
  await see('Not a valid SEG-Y file');
  await see('minutes.txt');
  await press('OK');
  expect(screen.getAllByRole('button', { name: 'Open a SEG-Y file' })).toHaveLength(1);

  await open(attachment('withdrawn.sgy'));
  await see(/^The other app did not hand the file over/);
  await press('OK');

  // A file that is the user's own, and no copy, is left where it is.
  const own = ios
    ? 'file:///elsewhere/Inbox/own.sgy'
    : 'content://com.android.externalstorage.documents/document/primary%3Aown.sgy';
  new File(own).create({ intermediates: true });
  new File(own).writeSync(stackBytes());
  await open(own);
  await screen.findByRole('button', { name: /^own\.sgy/ }, patient);
  expect([new File(own).exists, new File(first).exists]).toEqual([true, !ios]);
  expect(new Directory(ios ? INBOX : 'file:///mock/cache/incoming').list()).toEqual([]);
});
