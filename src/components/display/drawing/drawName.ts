import { Skia, type SkCanvas, type SkFont, type SkRect } from '@shopify/react-native-skia';

const FAMILY = 'Axes';

/** Writes a line in any script. A paragraph shapes it, and takes what the font lacks from the system's fonts. */
export function drawName(canvas: SkCanvas, text: string, box: SkRect, font: SkFont, color: string): void {
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(font.getTypeface()!, FAMILY);
  const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: '…' }, fonts)
    .pushStyle({ color: Skia.Color(color), fontFamilies: [FAMILY], fontSize: font.getSize() })
    .addText(text)
    .build();
  paragraph.layout(box.width);
  paragraph.paint(canvas, box.x, box.y + (box.height - paragraph.getHeight()) / 2);
  paragraph.dispose();
}
