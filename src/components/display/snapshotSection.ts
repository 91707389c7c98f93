import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { themes } from '@/components';
import {
  agcWindowOf,
  automaticSpacing,
  constrain,
  describeSection,
  describeSettings,
  type DisplaySettings,
  fit,
  limitsOf,
  openingView,
  type SectionFile,
  shadingOf,
  visibleAreaOf,
  type Viewport,
} from '@/src/libs/display';
import { createJob, type Job } from '@/src/utils/job';
import { shortenMiddle } from '@/src/utils/shortenMiddle';
import { CHARACTER_WIDTH, createPen } from './drawing/createPen';
import { drawSection } from './drawing/drawSection';
import { drawTraces } from './drawing/drawTraces';
import { loadDrawingTools } from './drawing/loadDrawingTools';
import { rasterise } from './drawing/rasterise';
import { record } from './drawing/record';
import { LABEL_ROW_HEIGHT, plotIn, type SectionScene, sceneOf } from './drawing/SectionScene';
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
  /** Only the traces, all of the window, with no axes or caption. */
  isBare?: boolean;
  job?: Job;
}

const PIXEL_RATIO = 2;
const CAPTION_HEIGHT = 3 * LABEL_ROW_HEIGHT + 8;

function drawPage(
  canvas: SkCanvas,
  scene: SectionScene,
  view: Viewport,
  caption: string[],
  captionTop: number,
): void {
  const { colors, plot } = scene;
  canvas.drawColor(Skia.Color(colors.surface));
  canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
  drawSection(canvas, scene, view);
  const pen = createPen(canvas, scene, view);
  caption.forEach((line, row) => {
    const text = shortenMiddle(line, Math.floor(plot.width / CHARACTER_WIDTH));
    pen.write(
      row === 0 ? colors.ink : colors.inkMuted,
      text,
      plot.x,
      captionTop + (row + 0.5) * LABEL_ROW_HEIGHT,
      0,
    );
  });
  pen.paint.dispose();
}

function drawBare(canvas: SkCanvas, scene: SectionScene, view: Viewport): void {
  canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
  const pen = createPen(canvas, scene, view);
  drawTraces(canvas, pen, scene, view);
  pen.paint.dispose();
}

/**
 * Draws a file's section with axes and a caption, as a PNG on white. Resolves to null when there is nothing to
 * draw: a format that is not decoded, or no traces.
 */
export async function snapshotSection(
  file: SectionFile & { record: { name: string } },
  settings: DisplaySettings,
  { width = 720, height = 540, view: asked, isBare, job = createJob() }: Options = {},
): Promise<Snapshot | null> {
  const textures = { upload: uploadTile, release: (image: SkImage) => image.dispose() };
  const { picture } = await openPane(
    file,
    { ...settings, agcWindowMs: agcWindowOf(settings) },
    textures,
    job,
  );
  if (!picture) return null;

  try {
    const { section } = picture;
    const plot = isBare
      ? { x: 0, y: 0, width, height }
      : plotIn({ width, height: height - CAPTION_HEIGHT }, section.labels.length);
    const limits = limitsOf([section], settings.mode, plot.width);
    const opening = isBare ? fit(limits) : openingView(limits, automaticSpacing(limits));
    const view = asked ? constrain(asked, limits) : opening;
    await picture.refine(visibleAreaOf(section, view, plot.height * PIXEL_RATIO), () => {});

    const amplitudes = picture.amplitudes()!;
    const shading = shadingOf(settings, [amplitudes]);
    const stage = { plot, bounds: view, pixelRatio: PIXEL_RATIO, colors: themes.light.colors, shading };
    const caption = [
      file.record.name,
      describeSection(section, view),
      amplitudes.blank ?? describeSettings(settings, shading.clipPct, section.timeUnit),
    ];
    const scene = sceneOf(picture, { ...(await loadDrawingTools()), ...stage });
    const page = record((canvas) =>
      isBare
        ? drawBare(canvas, scene, view)
        : drawPage(canvas, scene, view, caption, height - CAPTION_HEIGHT),
    );

    const pixels = { width: width * PIXEL_RATIO, height: height * PIXEL_RATIO };
    const image = await rasterise(page, pixels, job).finally(() => page.dispose());
    const snapshot = { png: image.encodeToBytes(), base64: image.encodeToBase64(), ...pixels, caption };
    image.dispose();
    return snapshot;
  } finally {
    picture.dispose();
  }
}
