import type { Kind } from '@/src/libs/geometry';
import { type ByteMapping, DEFAULT_MAPPING, type LayoutOverrides, type VerticalUnit } from '@/src/libs/segy';

/** All that the user has chosen about reading one file. It is stored with the file, and only the stages apply it. */
export interface ReadOptions {
  mapping: ByteMapping;
  overrides: LayoutOverrides;
  /** Decode a format that import leaves as headers only. */
  decode: boolean;
  /** Null to infer it. */
  kind: Kind | null;
  /** Check past the inventory bound. */
  wholeFile: boolean;
  /** Unset until the user chooses, and milliseconds meanwhile. It only renames, so no stage depends on it. */
  verticalUnit?: VerticalUnit;
}

export const DEFAULT_READ_OPTIONS: ReadOptions = {
  mapping: DEFAULT_MAPPING,
  overrides: {},
  decode: false,
  kind: null,
  wholeFile: false,
};
