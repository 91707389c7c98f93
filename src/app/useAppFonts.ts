import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { fonts } from '@/components';

/** True once loading has ended. If it failed the app still opens, in the system's font. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: IBMPlexSans_400Regular,
    [fonts.semibold]: IBMPlexSans_600SemiBold,
    [fonts.mono]: IBMPlexMono_400Regular,
  });
  return loaded || error !== null;
}
