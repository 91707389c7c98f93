import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ConfirmDialog, Sheet, Text } from '.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('on iOS a dialog that takes the place of a sheet waits for it to leave', async () => {
  await render(<Sheet open title="Menu" />);
  expect(screen.getByText('Menu')).toBeOnTheScreen();
  await screen.rerender(<ConfirmDialog open title="Delete?" message="" confirmLabel="Delete" />);
  expect(screen.queryAllByText('Delete?')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Delete?')).toBeOnTheScreen();
});

test('on iOS a sheet that opens by itself waits for as long as another is open', async () => {
  const sheets = (isRenaming, isImporting) => (
    <>
      <Sheet open={isRenaming} title="Rename" />
      <Sheet open={isImporting} title="Importing" />
    </>
  );
  await render(sheets(true, false));
  await screen.rerender(sheets(true, true));
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('Rename')).toBeOnTheScreen();
  expect(screen.queryAllByText('Importing')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await screen.rerender(sheets(false, true));
  await act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Importing')).toBeOnTheScreen();
});

test('a sheet measures its own safe area, whatever its screen was given', async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 99 }}>
      <Sheet open title="Menu">
        <SafeAreaInsetsContext.Consumer>
          {({ bottom }) => <Text>Inset {bottom}</Text>}
        </SafeAreaInsetsContext.Consumer>
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  // The mock of the provider measures no insets.
  expect(await screen.findByText('Inset 0')).toBeOnTheScreen();
});
