import { ClipOp, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import { themes } from '@/components';
import {
  agcWindowOf,
  automaticSpacing,
  constrain,
  describeSection,
  describeSettings,
  type DisplaySettings,
  limitsOf,
  openingView,
  type SectionFile,
  shadingOf,
  sightOf,
  type Viewport,
} from '@/src/libs/display';
import { createJob, inSlices, type Job } from '@/src/utils/job';
import { CHARACTER_WIDTH, createPen } from './drawing/createPen';
import { drawScene } from './drawing/drawScene';
import { loadDrawingTools } from './drawing/loadDrawingTools';
import { LABEL_ROW_HEIGHT, plotIn, type Scene, sceneOf } from './drawing/Scene';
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
  /** Without it, as much of the settings' window as stays readable. */
  view?: Viewport;
  job?: Job;
}

const PIXEL_RATIO = 2;
const CAPTION_HEIGHT = 3 * LABEL_ROW_HEIGHT + 8;
/** The shader runs on the CPU here, so it draws only this many rows of pixels between checkpoints. */
const BAND_PIXELS = 4;

/** Keeps the end, where file names differ. */
function shorten(text: string, most: number): string {
  return text.length <= most ? text : `${text.slice(0, most - 13)}…${text.slice(-12)}`;
}

async function paint(
  surface: SkSurface,
  scene: Scene,
  view: Viewport,
  caption: string[],
  job: Job,
): Promise<void> {
  const { colors, plot } = scene;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(colors.surface));
  canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
  function drawBand(from: number, to: number): void {
    const band = { x: 0, y: from / PIXEL_RATIO, width: surface.width(), height: (to - from) / PIXEL_RATIO };
    canvas.save();
    canvas.clipRect(band, ClipOp.Intersect, false);
    drawScene(canvas, scene, view);
    canvas.restore();
  }
  await inSlices(job, surface.height(), drawBand, BAND_PIXELS);

  const pen = createPen(canvas, scene, view);
  const top = surface.height() / PIXEL_RATIO - CAPTION_HEIGHT;
  caption.forEach((line, row) => {
    const text = shorten(line, Math.floor(plot.width / CHARACTER_WIDTH));
    pen.write(
      row === 0 ? colors.ink : colors.inkMuted,
      text,
      plot.x,
      top + (row + 0.5) * LABEL_ROW_HEIGHT,
      0,
    );
  });
  pen.paint.dispose();
}

/**
 * Draws a file's section with axes and a caption, as a PNG on white. Resolves to null when there is nothing to
 * draw: a format that is not decoded, or no traces.
 */
export async function snapshotSection(
  file: SectionFile & { record: { name: string } },
  settings: DisplaySettings,
  { width = 720, height = 540, view: asked, job = createJob() }: Options = {},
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
    const plot = plotIn({ width, height: height - CAPTION_HEIGHT }, section.labels.length);
    const limits = limitsOf([section], settings.mode, plot.width);
    const view = asked ? constrain(asked, limits) : openingView(limits, automaticSpacing(limits));
    await picture.refine(sightOf(section, view, plot.height * PIXEL_RATIO), () => {});

    const shading = shadingOf(settings, [picture.amplitudes()!]);
    const stage = { plot, bounds: view, pixelRatio: PIXEL_RATIO, colors: themes.light.colors, shading };
    const caption = [
      file.record.name,
      describeSection(section, view),
      describeSettings(settings, shading.clipPct),
    ];
    await paint(surface, sceneOf(picture, { ...(await loadDrawingTools()), ...stage }), view, caption, job);

    const image = surface.makeImageSnapshot();
    const encoded = { png: image.encodeToBytes(), base64: image.encodeToBase64() };
    image.dispose();
    return { ...encoded, width: surface.width(), height: surface.height(), caption };
  } finally {
    surface?.dispose();
    picture.dispose();
  }
}
