/** What a textual header can say of the data. Times are in microseconds and milliseconds, as the names say. */
export interface StatedValues {
  inlines: [first: number, last: number];
  crosslines: [first: number, last: number];
  cdps: [first: number, last: number];
  records: [first: number, last: number];
  inlineStep: number;
  crosslineStep: number;
  cdpStep: number;
  recordStep: number;
  sampleIntervalUs: number;
  samplesPerTrace: number;
  recordLengthMs: number;
  /** Its two sides, in the order written. */
  binSize: [number, number];
}

export type Subject = keyof StatedValues;

/** One value, and the card that states it, counted from 1. */
export type Statement = {
  [Name in Subject]: { subject: Name; value: StatedValues[Name]; card: number };
}[Subject];

type Found = Omit<Statement, 'card'>;

const pattern = (...parts: string[]): RegExp => new RegExp(parts.join(''), 'g');
const WHOLE = '(-?\\d{1,3}(?:,\\d{3})+(?!\\d)|-?\\d+)(?!\\.?\\d)';
const DECIMAL = '(\\d{1,3}(?:,\\d{3})+(?!\\d)|\\d+(?:[.,]\\d+)?|\\.\\d+)';
/** Between a label and its value. */
const LEAD = '[\\s:=(\\[#]*';

const numberOf = (text: string): number => Number(text.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.'));

// Crossline first, so that its "LINE" is not taken for part of another word.
const NUMBERINGS = [
  { range: 'crosslines', step: 'crosslineStep', label: '(?:(?:CROSS|X)[ _-]?LINES?|XLS?|XLN)' },
  { range: 'inlines', step: 'inlineStep', label: '(?:(?:IN|I|SUB)[ _-]?LINES?|ILS?|INL)' },
  { range: 'cdps', step: 'cdpStep', label: '(?:C[DM]PS?)' },
  { range: 'records', step: 'recordStep', label: '(?:FFIDS?|FIELD RECORDS?|RECORDS)' },
] as const;

const OF_NUMBERS = '(?:[\\s_]*(?:RANGE|NUMBERS?|NOS?\\.?|EXTENT))*';
const FIRST = '(?:FIRST|MIN(?:IMUM)?|START(?:ING)?|FROM)\\.?';
const LAST = '(?:LAST|MAX(?:IMUM)?|END(?:ING)?)\\.?';
const STEP = '(?:INC(?:R|REMENT)?|STEP|BY|EVERY)\\.?';
const TO = `(?:\\s*(?:-|–|\\.\\.+|TO|THRU|THROUGH)\\s*|[\\s,;]+${LAST}${LEAD})`;
/** Where writers are known to put line numbers, counts and intervals. */
const USUAL_BYTES = [5, 9, 13, 17, 21, 115, 117, 181, 185, 189, 193, 221];

/** "189-192" beside a field's name says where it is, not what it holds. */
function areBytes(first: number, last: number, phrase: string, speaksOfBytes: boolean): boolean {
  const isFieldWide = first % 2 === 1 && last <= 240 && [1, 3, 4].includes(last - first);
  const isWorded = /S\b|RANGE|\bTO\b|\.\./.test(phrase);
  return (
    isFieldWide &&
    (first > 100 && USUAL_BYTES.includes(first)
      ? true
      : !isWorded && (speaksOfBytes || USUAL_BYTES.includes(first)))
  );
}

function rangesIn(line: string, speaksOfBytes: boolean): Found[] {
  return NUMBERINGS.flatMap(({ range, step, label }) => {
    const name = `\\b${label}${OF_NUMBERS}`;
    const stepAfter = `(?:[\\s,;()\\]]*(?:${STEP}|/)${LEAD}${WHOLE})?`;
    const written = pattern(name, LEAD, `(?:${FIRST}${LEAD})?`, WHOLE, TO, WHOLE, stepAfter);
    // "INLINE (MIN, MAX, INC): 100, 200, 1"
    const listed = pattern(
      name,
      `${LEAD}${FIRST}[\\s,/]+${LAST}(?:[\\s,/]+${STEP})?[\\s:=)\\]]*`,
      '(\\d+)[\\s,/]+(\\d+)(?:[\\s,/]+(\\d+))?',
    );
    const ranges = [...line.matchAll(written), ...line.matchAll(listed)].flatMap(([phrase, from, to, by]) => {
      const [first, last] = [from, to].map(numberOf);
      if (!by && areBytes(first, last, phrase, speaksOfBytes)) return [];
      return [
        { subject: range, value: [first, last] },
        ...(by ? [{ subject: step, value: numberOf(by) }] : []),
      ];
    });
    const steps = [...line.matchAll(pattern(name, '[\\s_]*', STEP, LEAD, WHOLE, '(?!\\s*(?:M|FT)\\b)'))];
    return [...ranges, ...steps.map(([, by]) => ({ subject: step, value: numberOf(by) }))] as Found[];
  });
}

/** "FIRST INLINE 120" and "INLINE MAX 750", which may stand on different cards. */
function rangesByEnds(lines: string[]): Statement[] {
  return NUMBERINGS.flatMap(({ range, label }) => {
    const [first, last] = [FIRST, LAST].map((end) => {
      const name = `${label}${OF_NUMBERS}`;
      const phrase = new RegExp(`\\b(?:${end}[\\s_]*${name}|${name}[\\s_]*${end})${LEAD}${WHOLE}`);
      const card = lines.findIndex((line) => phrase.test(line));
      return card < 0 ? null : { card: card + 1, value: numberOf(phrase.exec(lines[card])![1]) };
    });
    return first && last ? [{ subject: range, value: [first.value, last.value], card: first.card }] : [];
  });
}

const TIME_UNIT = '(MILLI ?SEC\\w*|MSECS?|MS|MICRO ?SEC\\w*|[UΜ]SECS?|[UΜ]S|SEC\\w*|S|K?HZ)';

function microsecondsIn(unit: string): number {
  return /^(MILLI|MS)/.test(unit) ? 1000 : /^(MICRO|U|Μ)/.test(unit) ? 1 : 1e6;
}

/** The times that follow a label. `guess` gives the unit, in microseconds, of one that is written without. */
function timesIn(line: string, label: string, guess: (value: number) => number): number[] {
  const phrase = pattern(
    `\\b(?:${label})[\\s(\\[]*(?:IN )?`,
    `(?:${TIME_UNIT}\\b[)\\]]?)?`,
    LEAD,
    DECIMAL,
    `(?![\\d.]*\\s*-\\s*\\d)\\s*(?:${TIME_UNIT}\\b)?(\\s*(?:M|FT|NS|PS)\\b)?`,
  );
  return [...line.matchAll(phrase)].flatMap(([, before, digits, after, other]) => {
    const [value, unit] = [numberOf(digits), after ?? before];
    if (other || value === 0 || (!unit && [115, 117, 3217, 3221].includes(value))) return [];
    if (unit?.endsWith('HZ')) return (unit === 'HZ' ? 1e6 : 1e3) / value;
    return Number((value * (unit ? microsecondsIn(unit) : guess(value))).toPrecision(12));
  });
}

const INTERVAL =
  'SAMP(?:LE|LING)?\\.?[ _]?(?:RATE|INTER[VN]AL|INT|INCR(?:EMENT)?|PERIOD)\\.?|TIME INCREMENT|SR|DT';
const LENGTH = '(?:REC(?:ORD)?\\.?|TRACE|DATA|LISTEN(?:ING)?)[ _]?LENGTH';
const SAMPLES = pattern(
  '\\b(?:(?:NUMBER|NO\\.?|#) (?:OF )?SAMPLES(?: ?(?:PER|/) ?TRACE)?|SAMPLES(?: ?(?:PER|/) ?TRACE)?(?=\\s*[:=\\d])|NS(?=\\s*[:=]))',
  LEAD,
  WHOLE,
  '(?!\\s*(?:-|\\.\\.|TO\\b)\\s*\\d)',
);
const BIN_SIZE = pattern(
  '\\b(?:BIN|CELL|GRID)[ _]?(?:SIZE|SPACING|DIMENSIONS?)(?:\\s*\\([^)\\d]*\\))?',
  LEAD,
  DECIMAL,
  '\\s*(?:M|FT)?\\b[^\\dX×*]{0,10}(?:X|×|\\*|BY)\\s*',
  DECIMAL,
);

function valuesIn(line: string): Found[] {
  const intervals = timesIn(line, INTERVAL, (value) => (value >= 100 ? 1 : value < 0.1 ? 1e6 : 1000));
  const lengths = timesIn(line, LENGTH, (value) => (value <= 60 ? 1e6 : 1000));
  const counts = [...line.matchAll(SAMPLES)].map(([, count]) => numberOf(count));
  return [
    ...intervals.map((value) => ({ subject: 'sampleIntervalUs', value })),
    ...lengths.map((value) => ({ subject: 'recordLengthMs', value: value / 1000 })),
    ...counts
      .filter((count) => count > 0 && count !== 115 && count !== 3221)
      .map((value) => ({ subject: 'samplesPerTrace', value })),
    ...[...line.matchAll(BIN_SIZE)].map(([, a, b]) => ({ subject: 'binSize', value: [a, b].map(numberOf) })),
  ] as Found[];
}

/** Every value that a textual header states, as people type them, in the order of its cards. */
export function readStatements(cards: string[]): Statement[] {
  const lines = cards.map((card) =>
    card
      .toUpperCase()
      .replace(/^C ?\d{1,2}(?!\d)/, '')
      // Dots that lead the eye from a label to its value.
      .replace(/([A-Z)] ?)\.{2,}/g, '$1 '),
  );
  const speaksOfBytes = lines.some((line) => /BYTE|LOCATION|POSITION/.test(line));
  const onCards = lines.flatMap((line, at) =>
    [...rangesIn(line, speaksOfBytes), ...valuesIn(line)].map(
      (found) => ({ ...found, card: at + 1 }) as Statement,
    ),
  );
  const all = [...onCards, ...rangesByEnds(lines)].sort((a, b) => a.card - b.card);
  const keyOf = ({ subject, value }: Statement): string => `${subject} ${value}`;
  return all.filter((one, at) => at === all.findIndex((other) => keyOf(other) === keyOf(one)));
}

/** One value for each subject: the last, since a header tells of the recording before it tells of this file. */
export function statedValues(statements: Statement[]): Partial<StatedValues> {
  return Object.fromEntries(statements.map(({ subject, value }) => [subject, value]));
}
