import type { VerticalUnit } from '@/src/libs/segy';

import type { Judged } from '../Held';
import type { Facts } from '../LoadSheet';

/** How one kind of value is written, found in a file, and compared. `unit` is that of what is expected. */
export interface Rule<Value> {
  label: string;
  write(value: Value, unit: VerticalUnit): string;
  /** The file's own value, where it can be told. */
  read(file: Facts): Value | undefined;
  judge(expected: Value, file: Facts, unit: VerticalUnit): Judged;
}
