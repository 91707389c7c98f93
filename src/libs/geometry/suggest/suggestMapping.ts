import { type ByteMapping, isSameField, type Segy } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { type NamedBytes, readNamedBytes } from './namedBytes';
import { type AsMapped, isMappedGrid, type Proposal, propose } from './Proposal';
import { searchFields } from './searchFields';

/** Exchanged axes fit a grid just as well, so only the text can tell. */
function areExchanged({ inline, crossline }: ByteMapping, named: NamedBytes): boolean {
  const names = (role: 'inline' | 'crossline', field: ByteMapping['inline']): boolean =>
    named[role].some((other) => isSameField(other, field));
  return names('inline', crossline) && names('crossline', inline) && !names('inline', inline);
}

/** A mapping that explains the headers better than the one in use, or null. It keeps what it cannot improve. */
export async function suggestMapping(
  segy: Segy,
  current: ByteMapping,
  asMapped: AsMapped,
  job: Job,
): Promise<Proposal | null> {
  const { judged, numbered, hasGrid } = asMapped;
  if (numbered.bins.dataTraces === 0) return null;
  const { named, stanza } = await readNamedBytes(segy);

  const stated = propose(current, {
    fields: stanza,
    reasons: ['The layout stanza in an extended textual header puts these fields there.'],
    isProven: true,
  });
  if (stated) return stated;
  if (isMappedGrid(numbered) && areExchanged(current, named)) {
    return propose(current, {
      fields: { inline: current.crossline, crossline: current.inline },
      reasons: ['The textual header has inline and crossline the other way round.'],
      isProven: false,
    });
  }
  if (hasGrid || (numbered.kind === 'shots' && judged.trusted.includes('source'))) return null;
  return propose(current, await searchFields(segy, current, named, asMapped, job));
}
