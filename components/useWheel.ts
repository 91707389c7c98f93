import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

type WheelHandler = (factor: { x: number; y: number }, at: { x: number; y: number }) => void;

/** Zooming with a mouse wheel, which only the browser has. */
export function useWheel(_target: RefObject<ComponentRef<typeof View> | null>, _onZoom: WheelHandler): void {}
