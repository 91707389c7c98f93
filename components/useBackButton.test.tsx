import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import { watchBackButton } from './testing/watchBackButton';
import { useBackButton } from './useBackButton';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

test('a screen that lies under another leaves the back button alone', async () => {
  const pressBack = watchBackButton();
  const onBack = jest.fn();
  useIsFocused.mockReturnValue(false);
  const { rerender } = await renderHook(() => useBackButton(onBack));
  await pressBack();
  expect(onBack).not.toHaveBeenCalled();

  useIsFocused.mockReturnValue(true);
  await rerender();
  await pressBack();
  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
