import { useEffect } from 'react';
import type { useWheel as usePhoneWheel } from './useWheel';

const PIXELS_TO_DOUBLE = 300;

/** The wheel zooms about the pointer: only across with Shift, and only down with Alt. */
export const useWheel: typeof usePhoneWheel = (target, onZoom) => {
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    function turn(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const factor = 2 ** (-(event.deltaY || event.deltaX) / PIXELS_TO_DOUBLE);
      onZoom(
        { x: event.altKey ? 1 : factor, y: event.shiftKey ? 1 : factor },
        { x: event.clientX - left, y: event.clientY - top },
      );
    }
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, [target, onZoom]);
};
