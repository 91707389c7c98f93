export interface Reading {
  value: string;
  meaning?: string;
}

/** One line of a table, on one side. */
export interface Entry extends Reading {
  label: string;
  bytes?: string;
  /** What is compared, where that is not the value as written. */
  identity?: string;
}

export interface Side {
  entries: Entry[];
  /** Stands for a line that only the other side has. */
  absent: Omit<Entry, 'label'>;
}

export interface Difference {
  label: string;
  bytes?: string;
  /** How widely it differs. */
  detail?: string;
  /** The values are lines of text, to be read one above the other. */
  isText?: boolean;
  left: Reading;
  right: Reading;
}

export interface Differences {
  rows: Difference[];
  sameCount: number;
  /** Differences past the most that are listed. */
  unlisted?: number;
}

/** The lines that differ between two tables, matched by label. */
export function differencesOf(left: Side, right: Side): Differences {
  const lines = new Map([...left.entries, ...right.entries].map(({ label, bytes }) => [label, bytes]));
  const rows = [...lines].flatMap(([label, bytes]) => {
    const [a, b] = [left, right].map(
      ({ entries, absent }) => entries.find((entry) => entry.label === label) ?? absent,
    );
    if ((a.identity ?? a.value) === (b.identity ?? b.value)) return [];
    return {
      label,
      bytes,
      left: { value: a.value, meaning: a.meaning },
      right: { value: b.value, meaning: b.meaning },
    };
  });
  return { rows, sameCount: lines.size - rows.length };
}
