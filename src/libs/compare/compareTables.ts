import { type AnalysedFile, describeReadOptions } from '@/src/libs/analysis';
import { describeSurvey } from '@/src/libs/geometry';
import { countAffected, findCheck, SEVERITY_NAMES } from '@/src/libs/qc';
import { describeFile } from '@/src/libs/report';
import { binaryHeaderRows, revisionLabel } from '@/src/libs/segy';
import { type Job } from '@/src/utils/job';

import { compareText } from './compareText';
import { type Differences, differencesOf, type Side } from './differencesOf';
import { type Pair } from './matchTraces';

export type Tables = Record<'survey' | 'qc' | 'binary' | 'summary' | 'text' | 'options', Differences>;

const NONE = { value: '–' };

async function binarySide({ segy }: AnalysedFile): Promise<Side> {
  const revision = revisionLabel(segy.layout);
  return {
    entries: (await binaryHeaderRows(segy)).map(({ key, name, bytes, raw, meaning }) => ({
      label: name,
      bytes,
      value: raw,
      meaning,
      // Writers spell the same revision in several ways.
      identity: key === 'revision' ? revision : raw,
    })),
    // A field that one revision lacks is the same as that field left unset in the other.
    absent: { ...NONE, meaning: `Not in revision ${revision}`, identity: '0' },
  };
}

function qcSide({ analysis }: AnalysedFile): Side {
  const entries = analysis.findings.map((finding) => ({
    // The title that the check has for every kind of data, so that files of two kinds line up.
    label: findCheck(finding.check)!.title,
    value: SEVERITY_NAMES[finding.severity],
    meaning: finding.count > 0 ? countAffected(finding) : '',
    identity: `${finding.severity} ${finding.count}`,
  }));
  return { entries, absent: NONE };
}

/** Compares values, never bytes, so files of any revision and byte order can be held against each other. */
export async function compareTables([left, right]: Pair<AnalysedFile>, job: Job): Promise<Tables> {
  const compare = (sideOf: (file: AnalysedFile) => Side): Differences =>
    differencesOf(sideOf(left), sideOf(right));
  const binary = differencesOf(await binarySide(left), await binarySide(right));
  binary.rows.sort((a, b) => parseInt(a.bytes!, 10) - parseInt(b.bytes!, 10));
  // The summary restates some of the binary header, and a difference is listed once.
  const listed = new Set(binary.rows.map(({ label }) => label));
  return {
    binary,
    qc: compare(qcSide),
    text: await compareText([left.segy, right.segy], job),
    options: compare((file) => ({ entries: describeReadOptions(file), absent: { value: 'Default' } })),
    survey: compare(({ analysis }) => ({ entries: describeSurvey(analysis.survey), absent: NONE })),
    summary: compare(({ segy, analysis }) => ({
      entries: describeFile(segy.layout, analysis.survey).filter(({ label }) => !listed.has(label)),
      absent: NONE,
    })),
  };
}
