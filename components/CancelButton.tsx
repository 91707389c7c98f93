import { useEffect, useState } from 'react';
import { Button } from './Button';
import { doubleTapMs } from './doubleTap';

/** Appears under the finger that started the work, so it wakes only after the second tap of a double tap. */
export function CancelButton({ onPress }: { onPress(): void }) {
  const [isAwake, setIsAwake] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsAwake(true), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return <Button variant="secondary" label="Cancel" disabled={!isAwake} onPress={onPress} />;
}
