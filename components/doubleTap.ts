import { useLayoutEffect, useSyncExternalStore } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** The longest gap between the two taps of a double tap. */
export const doubleTapMs = 400;
/** A change later than this after a touch began was not made by it. */
const causeMs = 600;

interface Touch {
  x: number;
  y: number;
  at: number;
}

let latest: Touch | undefined;
let guarded: Touch | undefined;
const listeners = new Set<() => void>();

function setGuarded(touch: Touch | undefined): void {
  guarded = touch;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function guardLatestTouch(): void {
  const touch = latest;
  latest = undefined;
  if (!touch || Date.now() - touch.at > causeMs) return;
  setGuarded(touch);
  setTimeout(() => guarded === touch && setGuarded(undefined), doubleTapMs);
}

/** Watches a touch go by without claiming it. */
export function noteTouch({ nativeEvent }: GestureResponderEvent): false {
  latest = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: Date.now() };
  return false;
}

export function useGuardedTouch(): Touch | undefined {
  return useSyncExternalStore(subscribe, () => guarded);
}

/** For what a tap puts under the finger or takes away: the second tap of a double tap then reaches nothing. */
export function useDoubleTapGuard(): void {
  useLayoutEffect(() => {
    guardLatestTouch();
    return guardLatestTouch;
  }, []);
}
