import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const leavingMs = 100;
let onStage = 0;
let lastLeft = 0;

/**
 * Whether a modal may be shown yet. iOS can refuse one while another is being dismissed, and React Native does not
 * try again, so one that follows another waits a moment.
 */
export function useTurnToPresent(): boolean {
  const [waits, setWaits] = useState(
    () => Platform.OS === 'ios' && (onStage > 0 || Date.now() - lastLeft < leavingMs),
  );
  useEffect(() => {
    onStage++;
    return () => {
      onStage--;
      lastLeft = Date.now();
    };
  }, []);
  useEffect(() => {
    if (!waits) return;
    const timer = setTimeout(() => setWaits(false), leavingMs);
    return () => clearTimeout(timer);
  }, [waits]);
  return !waits;
}
