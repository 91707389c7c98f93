import type { NativeStackNavigationOptions } from 'expo-router';

/** The phones draw their own. */
export const backArrow: NativeStackNavigationOptions['headerBackIcon'] = undefined;
