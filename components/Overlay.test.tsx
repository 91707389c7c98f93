import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ConfirmDialog, Sheet } from '.';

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
