/** The URIs that "Open with" gave before the Library was ready. On a cold start one comes before any screen. */
export const waitingArrivals: string[] = [];

let watcher: ((uri: string) => void) | undefined;

/** Returns whether the app was ready for it. */
export function announceArrival(uri: string): boolean {
  if (watcher) watcher(uri);
  else waitingArrivals.push(uri);
  return !!watcher;
}

/** Hands over each arrival once, starting with those that wait. */
export function watchArrivals(onArrival: (uri: string) => void): void {
  watcher = onArrival;
  waitingArrivals.splice(0).forEach((uri) => onArrival(uri));
}
