import type { SkImage } from '@shopify/react-native-skia';
import {
  describeLine,
  GAP,
  loadPicture,
  openSection,
  type Processing,
  type Section,
  type SectionFile,
  type SectionPicture,
  type Selection,
  subtractSections,
  type Textures,
} from '@/src/libs/display';
import { isDecoded, notDecodedMessage } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

export interface Problem {
  title: string;
  message: string;
}

/** One file's share of the display: its picture, or why it has none. */
export type Pane = { section?: Section } & (
  { picture: SectionPicture<SkImage>; problem?: never } | { picture?: never; problem: Problem }
);

export type PaneRequest = Selection & Processing;

/** Why no setting could draw this file, or null. */
export function displayProblem({ segy: { layout } }: SectionFile): Problem | null {
  if (!isDecoded(layout)) {
    return {
      title: notDecodedMessage(layout.formatCode),
      message: 'Traces are drawn once their samples are decoded.',
    };
  }
  return layout.traceCount === 0 ? { title: 'No traces', message: 'The file ends after its headers.' } : null;
}

function whyEmpty({ line, totalColumns, scannedOnly }: Section): Problem {
  const message = 'Choose other traces in the controls.';
  if (!line || totalColumns > 0) return { title: 'No traces in this part', message };
  if (!scannedOnly) return { title: `${describeLine(line)} is not in this file`, message };
  return {
    title: `${describeLine(line)} is not in the first ${countOf(scannedOnly, 'trace')}`,
    message: 'The rest of the file has not been checked, and may hold it.',
  };
}

export async function openPane(
  file: SectionFile,
  request: PaneRequest,
  textures: Textures<SkImage>,
  job: Job,
  linked = [file],
): Promise<Pane> {
  const problem = displayProblem(file);
  if (problem) return { problem };

  const section = await openSection(file, request, job, linked);
  if (section.rows === 0 || section.traces.every((trace) => trace === GAP))
    return { section, problem: whyEmpty(section) };
  const { agcWindowMs, bandPass, balanced } = request;
  return {
    section,
    picture: await loadPicture({ section, agcWindowMs, bandPass, balanced }, textures, job, linked.length),
  };
}

/** A minus B, each treated as it is in its own pane. */
export async function openDifference([a, b]: Pane[], textures: Textures<SkImage>, job: Job): Promise<Pane> {
  if (!a.picture || !b.picture) {
    const title = `File ${a.picture ? 'B' : 'A'} has nothing to subtract`;
    return { problem: { title, message: `${(a.problem ?? b.problem)!.title}.` } };
  }
  const section = subtractSections(a.picture.section, b.picture.section);
  if (!section) {
    const message = 'No trace here is in both files at the same times.';
    return { problem: { title: 'Nothing to subtract', message } };
  }
  const { agcWindowMs, bandPass, balanced } = a.picture;
  // The two files' own first pictures are kept beside it.
  return {
    section,
    picture: await loadPicture({ section, agcWindowMs, bandPass, balanced }, textures, job, 2),
  };
}
