import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import {
  agcWindowOf,
  automaticSpacing,
  constrain,
  describeScale,
  describeSection,
  describeSettings,
  type DisplaySettings,
  fit,
  limitsOf,
  openingView,
  readStrip,
  type SectionFile,
  type Shading,
  shadingOf,
  visibleAreaOf,
  type Viewport,
} from '@/src/libs/display';
import { createJob } from '@/src/utils/job';
import { createPen } from './drawing/createPen';
import { drawSection } from './drawing/drawSection';
import { drawTraces } from './drawing/drawTraces';
import { loadDrawingTools } from './drawing/loadDrawingTools';
import {
  hasRoomForStrip,
  type Mark,
  plotIn,
  plotWidthIn,
  sceneOf,
  type SectionScene,
  type Size,
  stripScene,
  TIGHTEST_WIGGLES,
} from './drawing/SectionScene';
import {
  figureIn,
  PAGE,
  PAGE_SIZE,
  type Snapshot,
  type SnapshotOptions,
  takeSnapshot,
} from './drawing/takeSnapshot';
import { uploadTile } from './drawing/uploadTile';
import { openPane } from './openPane';

/** What a viewer shows that its settings do not say. */
export interface ScreenLook {
  shading: Shading;
  heldFrom?: string;
  mark?: Mark;
  /** Of the pane, in points. */
  width: number;
}

interface Options extends Partial<Size & SnapshotOptions> {
  /** Without it, as much of the settings' window as stays readable. */
  view?: Viewport;
  look?: ScreenLook;
  /** Only the traces, all of the window, with no axes or caption. */
  isBare?: boolean;
}

/** For a tablet's view, whose traces would crowd the usual page. */
const WIDE_PAGE_SIZE: Size = { width: 1080, height: 720 };

function drawBare(canvas: SkCanvas, scene: SectionScene, view: Viewport): void {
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
  { view: asked, look, isBare, isUncaptioned = isBare, job = createJob(), ...given }: Options = {},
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
    const size = { ...(look && look.width > PAGE_SIZE.width + 200 ? WIDE_PAGE_SIZE : PAGE_SIZE), ...given };
    const figure = figureIn(size, isUncaptioned);
    const stripChoice = !isBare && hasRoomForStrip(figure) ? settings.strip : null;
    const plot = isBare
      ? { x: 0, y: 0, ...size }
      : plotIn(figure, section.labels.length, stripChoice !== null);
    const limits = limitsOf([section], settings.mode, plot.width);
    const opening = isBare ? fit(limits) : openingView(limits, automaticSpacing(limits));
    const view = asked ? constrain(asked, limits) : opening;
    await picture.refine(visibleAreaOf(section, view, plot.height * PAGE.pixelRatio), () => {});

    const amplitudes = picture.amplitudes()!;
    const shading = look?.shading ?? shadingOf(settings, [amplitudes]);
    const caption = [
      file.record.name,
      describeSection(section, view),
      amplitudes.blank ??
        describeSettings(settings, describeScale(shading, look?.heldFrom), section.timeUnit),
    ];
    const scene = sceneOf(picture, {
      ...(await loadDrawingTools()),
      ...PAGE,
      plot,
      bounds: view,
      shading,
      mark: look?.mark,
      strip: stripScene(stripChoice === null ? null : await readStrip(file, section, stripChoice, job)),
      // Wiggles merge where they do on the screen, whatever the page's width.
      tightestWiggles: TIGHTEST_WIGGLES * (look ? plot.width / plotWidthIn(look.width) : 1),
    });
    return await takeSnapshot(size, caption, { isUncaptioned, job }, (canvas) =>
      (isBare ? drawBare : drawSection)(canvas, scene, view),
    );
  } finally {
    picture.dispose();
  }
}
