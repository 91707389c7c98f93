import type { InventoryColumn } from '@/src/libs/segy';
import { formatValue } from '@/src/utils/formatNumber';

export type Key = 'inline' | 'crossline' | 'cdp' | 'ping' | 'record' | 'channel';

interface KeyWords {
  column: InventoryColumn;
  /** Within a sentence, at its start, and where room is short. */
  noun: string;
  title: string;
  short: string;
}

/** The numbers by which a trace can be known. */
export const KEYS: Record<Key, KeyWords> = {
  inline: { column: 'inline', noun: 'inline', title: 'Inline', short: 'IL' },
  crossline: { column: 'crossline', noun: 'crossline', title: 'Crossline', short: 'XL' },
  cdp: { column: 'cdp', noun: 'CDP', title: 'CDP', short: 'CDP' },
  ping: { column: 'record', noun: 'ping', title: 'Ping', short: 'Ping' },
  record: { column: 'record', noun: 'record', title: 'Record', short: 'Rec' },
  channel: { column: 'channel', noun: 'channel', title: 'Channel', short: 'Chan' },
};

/** The numbers that give each trace a cell. A line needs only one, and then has no rows. */
export interface Keys {
  rows: Key | null;
  columns: Key;
}

export const LINE_NUMBER_KEYS: Keys = { rows: 'inline', columns: 'crossline' };
export const SHOT_KEYS: Keys = { rows: 'record', columns: 'channel' };

export function listKeys(keys: Keys | null): Key[] {
  if (!keys) return [];
  return keys.rows ? [keys.rows, keys.columns] : [keys.columns];
}

export function keyColumns(keys: Keys | null): InventoryColumn[] {
  return listKeys(keys).map((key) => KEYS[key].column);
}

/** "inline 12" or "inlines 12 to 15". */
export function span(
  noun: string,
  min: number,
  max: number,
  format: (value: number) => string = formatValue,
): string {
  return min === max ? `${noun} ${format(min)}` : `${noun}s ${format(min)} to ${format(max)}`;
}
