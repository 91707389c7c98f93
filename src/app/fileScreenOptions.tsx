import type { NativeStackNavigationOptions } from 'expo-router';
import { FileTitle } from '@/src/components/shared';

/** The options of a screen that shows part of one file, and so names it. */
export function fileScreenOptions(title: string) {
  return ({ route }: { route: { params?: { id?: string } } }): NativeStackNavigationOptions => ({
    title,
    headerTitle: ({ children }) => <FileTitle title={children} fileId={route.params?.id ?? ''} />,
  });
}
