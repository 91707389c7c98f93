import { Skia, type SkCanvas, type SkRect } from '@shopify/react-native-skia';
import { type DrawingTools, FONT_SIZE } from './SectionScene';

const FAMILY = 'Axes';

/** Writes a line in any script. A paragraph shapes it, and takes what the font lacks from the system's fonts. */
export function drawName(
  canvas: SkCanvas,
  text: string,
  box: SkRect,
  { typeface }: DrawingTools,
  color: string,
): void {
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, FAMILY);
  const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: '…' }, fonts)
    .pushStyle({ color: Skia.Color(color), fontFamilies: [FAMILY], fontSize: FONT_SIZE })
    .addText(text)
    .build();
  paragraph.layout(box.width);
  paragraph.paint(canvas, box.x, box.y + (box.height - paragraph.getHeight()) / 2);
  paragraph.dispose();
}
