import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before rendering. It returns a press of Android's back button, which goes to the newest listener first. */
export function watchBackButton(): () => Promise<unknown> {
  const listeners = new Set<(...event: never[]) => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}
