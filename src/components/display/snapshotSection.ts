import { ClipOp, Skia, type SkImage } from '@shopify/react-native-skia';
import { themes } from '@/components';
import {
  describeSection,
  describeSettings,
  agcWindowOf,
  type DisplaySettings,
  fit,
  limitsOf,
  type SectionFile,
  shadingOf,
  sightOf,
} from '@/src/libs/display';
import { createJob, inSlices, type Job } from '@/src/utils/job';
import { CHARACTER_WIDTH, createPen } from './drawing/createPen';
import { drawScene } from './drawing/drawScene';
import { loadDrawingTools } from './drawing/loadDrawingTools';
import { LABEL_ROW_HEIGHT, plotIn, sceneOf } from './drawing/Scene';
import { uploadTile } from './drawing/uploadTile';
import { openPane } from './openPane';

export interface Snapshot {
  png: Uint8Array;
  base64: string;
  /** In pixels. */
  width: number;
  height: number;
  /** The lines printed under the picture: the file, its traces, and how they are drawn. */
  caption: string[];
}

interface Options {
  /** In points; the picture has two pixels to each. */
  width?: number;
  height?: number;
  job?: Job;
}

const PIXEL_RATIO = 2;
/** The shader runs on the CPU here, so it draws this many rows of pixels between checkpoints. */
const BAND_PIXELS = 8;

function shorten(text: string, most: number): string {
  return text.length <= most ? text : `${text.slice(0, most - 13)}…${text.slice(-12)}`;
}

/**
 * Draws the whole window that the settings choose, with axes and a caption, as a PNG on white. Resolves to null
 * when there is nothing to draw: a format that is not decoded, or no traces.
 */
export async function snapshotSection(
  file: SectionFile & { record: { name: string } },
  settings: DisplaySettings,
  { width = 720, height = 540, job = createJob() }: Options = {},
): Promise<Snapshot | null> {
  const textures = { upload: uploadTile, release: (image: SkImage) => image.dispose() };
  const { picture } = await openPane(
    file,
    { ...settings, agcWindowMs: agcWindowOf(settings) },
    textures,
    job,
  );
  if (!picture) return null;

  const surface = Skia.Surface.Make(width * PIXEL_RATIO, height * PIXEL_RATIO);
  try {
    if (!surface) throw new Error('There is not enough memory for the picture.');
    const { section } = picture;
    const caption = [file.record.name, describeSection(section)];
    const captionTop = height - 8 - (caption.length + 1) * LABEL_ROW_HEIGHT;
    const plot = plotIn({ width, height: captionTop }, section.labels.length);
    const limits = limitsOf([section], settings.mode, plot.width);
    const view = fit(limits);
    await picture.refine(sightOf(section, view, plot.height * PIXEL_RATIO), () => {});

    const { colors } = themes.light;
    const shading = shadingOf(settings, [picture.amplitudes()!]);
    caption.push(describeSettings(settings, shading.clipPct));
    const stage = { plot, bounds: limits.bounds, pixelRatio: PIXEL_RATIO, colors, shading };
    const scene = sceneOf(picture, { ...(await loadDrawingTools()), ...stage });
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.surface));
    await inSlices(
      job,
      surface.height(),
      (from, to) => {
        canvas.save();
        canvas.clipRect(
          { x: 0, y: from, width: surface.width(), height: to - from },
          ClipOp.Intersect,
          false,
        );
        canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
        drawScene(canvas, scene, view);
        canvas.restore();
      },
      BAND_PIXELS,
    );

    canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
    const pen = createPen(canvas, scene, view);
    caption.forEach((line, row) => {
      const text = shorten(line, Math.floor(plot.width / CHARACTER_WIDTH));
      pen.write(
        row === 0 ? colors.ink : colors.inkMuted,
        text,
        plot.x,
        captionTop + (row + 0.5) * LABEL_ROW_HEIGHT,
        0,
      );
    });
    pen.paint.dispose();

    const image = surface.makeImageSnapshot();
    const encoded = { png: image.encodeToBytes(), base64: image.encodeToBase64() };
    image.dispose();
    return { ...encoded, width: surface.width(), height: surface.height(), caption };
  } finally {
    surface?.dispose();
    picture.dispose();
  }
}
