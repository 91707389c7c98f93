import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { loadData, Skia } from '@shopify/react-native-skia';
import { SECTION_SHADER } from '@/src/libs/display';
import { type DrawingTools, FONT_SIZE } from './SectionScene';

let tools: DrawingTools | undefined;

/** The compiled shader and the axes' font, made once. */
export async function loadDrawingTools(): Promise<DrawingTools> {
  if (tools) return tools;
  const typeface = await loadData(IBMPlexMono_400Regular, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  const effect = Skia.RuntimeEffect.Make(SECTION_SHADER);
  if (!typeface || !effect) throw new Error('The display could not be set up on this device.');
  const font = Skia.Font(typeface, FONT_SIZE);
  // Labels are placed by counting characters, so hinting must not widen them.
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  return (tools ??= { effect, font, typeface });
}
