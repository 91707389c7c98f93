import type { SkImage } from '@shopify/react-native-skia';
import {
  describeLine,
  GAP,
  loadPicture,
  openSection,
  type SectionFile,
  type SectionPicture,
  type Selection,
  type Textures,
} from '@/src/libs/display';
import { isDecoded, notDecodedMessage } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

export interface Problem {
  title: string;
  message: string;
}

/** One file's share of the display: its picture, or why it has none. */
export type Pane =
  { picture: SectionPicture<SkImage>; problem?: never } | { picture?: never; problem: Problem };

export interface PaneRequest extends Selection {
  agcWindowMs: number | null;
}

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
  if (section.rows === 0 || section.traces.every((trace) => trace === GAP)) {
    const isAbsent = request.line && section.totalColumns === 0;
    const title = isAbsent ? `${describeLine(request.line!)} is not in this file` : 'No traces in this part';
    return { problem: { title, message: 'Choose other traces in the controls.' } };
  }
  return { picture: await loadPicture({ section, agcWindowMs: request.agcWindowMs }, textures, job) };
}
