import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button, ConfirmDialog, DataTable, ListRow, Notice, Sheet, Slider, Text } from '.';
import { themes } from './theme';

const pressBack = () =>
  fireEvent(screen.container.queryAll((node) => node.type === 'Modal')[0], 'requestClose');
const pressBackdrop = async () =>
  fireEvent.press(await screen.findByTestId('backdrop', { includeHiddenElements: true }));

beforeEach(jest.clearAllMocks);

test('a busy button and a disabled row take no press, and the row says why', async () => {
  const onPress = jest.fn();
  await render(
    <>
      <Button label="Save" busy onPress={onPress} />
      <ListRow title="Plot" detail="Draws it" disabledReason="Nothing to draw" onPress={onPress} />
    </>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await fireEvent.press(screen.getByText('Nothing to draw'));
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.queryByText('Draws it')).toBeNull();
});

test("a sheet closes by its button, its backdrop and Android's back button", async () => {
  const onClose = jest.fn();
  await render(
    <Sheet open title="Options" onClose={onClose}>
      <Text>Inside</Text>
    </Sheet>,
  );
  await fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  await pressBackdrop();
  await pressBack();
  expect(onClose).toHaveBeenCalledTimes(3);
});

test('a sheet with unsaved work asks in its own modal, and only Discard closes it', async () => {
  const onClose = jest.fn();
  await render(<Sheet open title="Form" unsaved={{ title: 'Lose it?', message: '' }} onClose={onClose} />);
  await pressBackdrop();
  await fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(screen.queryByText('Lose it?')).toBeNull();
  await pressBack();
  await pressBack();
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.container.queryAll((node) => node.type === 'Modal')).toHaveLength(1);
  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 2],
  [true, 0],
])('leaving a dialog never confirms it (busy: %s)', async (busy, cancels) => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <ConfirmDialog
      open
      busy={busy}
      title="Delete?"
      message="For good."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  await pressBackdrop();
  await pressBack();
  expect(handlers.onCancel).toHaveBeenCalledTimes(cancels);
  expect(handlers.onConfirm).not.toHaveBeenCalled();
});

test('a table of 250,000 rows asks only for those in view, and reports the one pressed', async () => {
  const cell = jest.fn((row, column) => String(row * 10 + column));
  const onRowPress = jest.fn();
  const columns = ['Even', 'Odd'].map((title) => ({ title, chars: 7 }));
  await render(
    <DataTable label="Numbers" columns={columns} rowCount={250_000} cell={cell} onRowPress={onRowPress} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Even 30, Odd 31' }));
  expect(onRowPress).toHaveBeenCalledWith(3);
  expect(cell.mock.calls.length).toBeLessThan(200);
});

test('a slider reports values, not stops', async () => {
  const onChange = jest.fn();
  await render(<Slider label="Size" scale="log" min={0.01} max={1000} value={1} onChange={onChange} />);
  await fireEvent(screen.getByLabelText('Size'), 'valueChange', 61);
  expect(onChange).toHaveBeenCalledWith(10);
  expect(screen.getByLabelText('Size').props.accessibilityValue).toEqual({ text: '1' });
});

test('a failure is spoken when it appears, and a remark is not', async () => {
  await render(
    <>
      <Notice message="Aside" />
      <Notice tone="fail" title="Not saved" message="The device is full." />
    </>,
  );
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Not saved. The device is full.']]);
});

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(['light', 'dark'])('text keeps a contrast of 4.5 on every fill of the %s theme', (name) => {
  const { colors } = themes[name];
  const fills = ['ground', 'surface', 'sunken', 'accentTint', 'passTint', 'warnTint', 'failTint'];
  const pairs = ['ink', 'inkMuted', 'accent', 'pass', 'warn', 'fail'].flatMap((ink) =>
    fills.map((fill) => [ink, fill]),
  );
  const faint = [...pairs, ['onFill', 'accent'], ['onFill', 'fail']].filter(([ink, fill]) => {
    const ratio = luminance(colors[ink]) / luminance(colors[fill]);
    return Math.max(ratio, 1 / ratio) < 4.5;
  });
  expect(faint).toEqual([]);
});
