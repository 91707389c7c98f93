import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';
import { themes } from '@/components';
import type { Job } from '@/src/utils/job';
import { shortenMiddle } from '@/src/utils/shortenMiddle';
import { CHARACTER_WIDTH, createPen } from './createPen';
import { drawName } from './drawName';
import { loadDrawingTools } from './loadDrawingTools';
import { rasterise } from './rasterise';
import { record } from './record';
import { LABEL_ROW_HEIGHT, plotIn, type Size } from './SectionScene';

export interface Snapshot {
  png: Uint8Array;
  base64: string;
  /** In pixels. */
  width: number;
  height: number;
  /** The file's name, what the picture shows, and how it is drawn. */
  caption: string[];
}

export interface SnapshotOptions {
  /** Leaves the caption out of the picture, for a page that sets it as text. */
  isUncaptioned?: boolean;
  job: Job;
}

/** What a screen showed at one moment, to be drawn again as a picture. */
export interface Capture {
  /** A few words for a file's name, such as "Inline 103". */
  subject: string;
  /** Null when there is nothing to draw. */
  snapshot(options: SnapshotOptions): Promise<Snapshot | null>;
}

/** A snapshot is on white, with two pixels to a point. */
export const PAGE = { pixelRatio: 2, colors: themes.light.colors };
export const PAGE_SIZE: Size = { width: 720, height: 540 };

/** A name, a subject, and two lines for settings. */
const CAPTION_ROWS = 4;

/** The part of a page that its caption leaves to the picture. */
export function figureIn({ width, height }: Size, isUncaptioned?: boolean): Size {
  return { width, height: height - (isUncaptioned ? 0 : CAPTION_ROWS * LABEL_ROW_HEIGHT + 4) };
}

/** Breaks a line between its phrases. */
function wrap(line: string, most: number): string[] {
  const rows: string[] = [];
  for (const phrase of line.split(' · ')) {
    const joined = `${rows[rows.length - 1]} · ${phrase}`;
    if (rows.length > 0 && joined.length <= most) rows[rows.length - 1] = joined;
    else rows.push(phrase);
  }
  return rows;
}

/** A PNG of whatever `draw` puts in the page's figure, over its caption. */
export async function takeSnapshot(
  size: Size,
  caption: string[],
  { isUncaptioned, job }: SnapshotOptions,
  draw: (canvas: SkCanvas) => void,
): Promise<Snapshot> {
  const tools = await loadDrawingTools();
  const { pixelRatio, colors } = PAGE;
  const page = record((canvas) => {
    canvas.drawColor(Skia.Color(colors.surface));
    canvas.scale(pixelRatio, pixelRatio);
    draw(canvas);
    if (isUncaptioned) return;

    const [name, ...lines] = caption;
    const box = { ...plotIn(size, 0), y: figureIn(size).height, height: LABEL_ROW_HEIGHT };
    const most = Math.floor(box.width / CHARACTER_WIDTH);
    drawName(canvas, shortenMiddle(name, most), box, tools, colors.ink);
    const pen = createPen(canvas, { plot: box, pixelRatio, font: tools.font });
    lines
      .flatMap((line) => wrap(line, most))
      .forEach((text, row) => pen.write(colors.inkMuted, text, box.x, box.y + (row + 1.5) * box.height, 0));
    pen.paint.dispose();
  });

  const pixels = { width: size.width * pixelRatio, height: size.height * pixelRatio };
  const image = await rasterise(page, pixels, job).finally(() => page.dispose());
  const png = image.encodeToBytes();
  image.dispose();
  return { png, base64: fromByteArray(png), ...pixels, caption };
}
