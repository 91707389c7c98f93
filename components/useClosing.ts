import { useState } from 'react';

export interface Closing {
  isAsking: boolean;
  /** Closes at once if nothing would be lost. Otherwise it asks, or takes the question back. */
  request(): void;
}

export function useClosing(hasUnsaved: boolean, onClose?: () => void): Closing {
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking && !hasUnsaved) setIsAsking(false);
  return { isAsking, request: () => (hasUnsaved ? setIsAsking(!isAsking) : onClose?.()) };
}
