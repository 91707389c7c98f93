import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

// Skia's modules take CanvasKit as they are first imported, so it has to be there before any route.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => renderRootComponent(App));
