import { Stack } from 'expo-router';
import { fileScreenOptions } from '@/src/app/fileScreenOptions';
import { Providers } from '@/src/app/Providers';
import { ServicesProvider } from '@/src/app/ServicesProvider';
import { sheetRouteOptions, useStackOptions } from '@/src/app/stackOptions';

export { CrashScreen as ErrorBoundary } from '@/src/app/CrashScreen';

/** A screen opened by a link still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <Providers>
      <ServicesProvider>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Library' }} />
          <Stack.Screen name="file/[id]/index" options={{ title: 'File Overview' }} />
          <Stack.Screen name="file/[id]/text" options={fileScreenOptions('Text Header')} />
          <Stack.Screen name="file/[id]/binary" options={fileScreenOptions('Binary Header')} />
          <Stack.Screen name="file/[id]/inventory" options={fileScreenOptions('Trace Inventory')} />
          <Stack.Screen name="file/[id]/mapping" options={sheetRouteOptions} />
          <Stack.Screen name="file/[id]/ranges" options={fileScreenOptions('Header Ranges')} />
          <Stack.Screen name="file/[id]/qc" options={fileScreenOptions('QC')} />
          <Stack.Screen name="file/[id]/finding" options={fileScreenOptions('Finding')} />
          <Stack.Screen name="file/[id]/records" options={fileScreenOptions('Records')} />
          <Stack.Screen name="file/[id]/plot" options={fileScreenOptions('Geometry')} />
          <Stack.Screen name="file/[id]/display" options={fileScreenOptions('Display')} />
          <Stack.Screen name="file/[id]/slice" options={fileScreenOptions('Time slice')} />
          <Stack.Screen name="file/[id]/notes" options={{ title: 'Notes' }} />
          <Stack.Screen name="file/[id]/report" options={{ title: 'Report' }} />
          <Stack.Screen name="delivery" options={{ title: 'Delivery' }} />
          <Stack.Screen name="comparison" options={{ title: 'Comparison' }} />
          <Stack.Screen name="about" options={{ title: 'About' }} />
          <Stack.Screen name="+not-found" options={{ title: 'Not found' }} />
        </Stack>
      </ServicesProvider>
    </Providers>
  );
}
