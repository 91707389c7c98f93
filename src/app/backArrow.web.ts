import type { NativeStackNavigationOptions } from 'expo-router';

const svg =
  '<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" fill="none" stroke="black" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"><path d="M20 12H4l7-7M4 12l7 7"/></svg>';

/** The router's own arrow is fetched when it is first shown, which fails once the network is off. */
export const backArrow: NativeStackNavigationOptions['headerBackIcon'] = {
  type: 'image',
  source: { uri: `data:image/svg+xml;base64,${btoa(svg)}`, width: 24, height: 24 },
};
