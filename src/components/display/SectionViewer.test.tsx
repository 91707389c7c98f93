import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { OpenedFile } from '@/src/components/shared';
import { DEFAULT_DISPLAY_SETTINGS } from '@/src/libs/display';
import { sectionFile } from '@/src/libs/display/testing/sectionFile';
import { SectionViewer } from './SectionViewer';
import { serveFont } from './testing/serveFont';

// The offer needs the Library, which these files are not in. The browser tests take it up.
jest.mock('@/src/components/reading', () => ({ DecodeOffer: () => null }));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
beforeAll(serveFont);

const spec = { samplesPerTrace: 3, traces: [{ samples: [1, -2, 3] }, { samples: [0, 5, 0] }] };

async function view(files: unknown[], onSettings = jest.fn()) {
  await render(
    <GestureHandlerRootView>
      <SectionViewer
        files={files as OpenedFile[]}
        initial={DEFAULT_DISPLAY_SETTINGS}
        onSettings={onSettings}
      />
    </GestureHandlerRootView>,
  );
  return onSettings;
}

test('draws the side that is decoded, says why not the other, and reports changed settings', async () => {
  const onSettings = await view([
    await sectionFile({ ...spec, formatCode: 1 }, false),
    await sectionFile(spec),
  ]);
  const layout = { width: 360, height: 300 };
  expect(await screen.findByText('Sample format 1 not decoded')).toBeOnTheScreen();
  await fireEvent(screen.getAllByTestId('pane')[0], 'layout', {
    nativeEvent: { layout },
  });
  expect(await screen.findByLabelText('Seismic section. Traces 1–2 of 2')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Controls' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Reversed polarity' }));
  expect(onSettings).toHaveBeenLastCalledWith(
    { ...DEFAULT_DISPLAY_SETTINGS, reversed: true },
    { reversed: true },
  );
});

test('a typed number applies when its field is left or closed, and a refused one never', async () => {
  const onSettings = await view([await sectionFile(spec)]);
  await fireEvent.press(await screen.findByRole('button', { name: 'Controls' }));
  await fireEvent.press(screen.getByRole('tab', { name: 'Traces' }));
  const count = screen.getByLabelText('Trace count');
  for (const text of ['5', '50', '500', '5000']) await fireEvent.changeText(count, text);
  await fireEvent(count, 'blur');
  expect(count).toHaveDisplayValue('5000');
  expect(screen.getByText('Enter 1 to 2,000.')).toBeOnTheScreen();

  await fireEvent.changeText(count, '1,000');
  await fireEvent(count, 'blur');
  await fireEvent.changeText(screen.getByLabelText('First trace'), '2');
  await fireEvent.press(screen.getByRole('button', { name: 'Close controls' }));
  expect(onSettings.mock.calls.map(([, change]) => change)).toEqual([
    { traceWindow: 1000 },
    { firstTrace: 1, everyNth: false },
  ]);
});

test('a failed read is shown and can be tried again', async () => {
  const file = await sectionFile(spec);
  jest.spyOn(file.segy.source, 'read').mockRejectedValueOnce(new Error('The disk is busy.'));
  await view([file]);
  expect(await screen.findByText('File could not be read')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Traces 1–2 of 2')).toBeOnTheScreen();
});
