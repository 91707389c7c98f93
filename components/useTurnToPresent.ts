import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const leavingMs = 100;
/** For each mounted modal, oldest first, what lets it be shown. */
const line: (() => void)[] = [];
let lastLeft = 0;

/**
 * Whether a modal may be shown yet. iOS can refuse one while another is shown or being dismissed, and React Native
 * does not try again, so each waits until those before it have left.
 */
export function useTurnToPresent(): boolean {
  const [mustWait] = useState(
    () => Platform.OS === 'ios' && (line.length > 0 || Date.now() - lastLeft < leavingMs),
  );
  const [hasTurn, setHasTurn] = useState(!mustWait);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function admit(): void {
      if (mustWait) timer ??= setTimeout(() => setHasTurn(true), leavingMs);
    }
    line.push(admit);
    line[0]();
    return () => {
      clearTimeout(timer);
      line.splice(line.indexOf(admit), 1);
      lastLeft = Date.now();
      line[0]?.();
    };
  }, [mustWait]);
  return hasTurn;
}
