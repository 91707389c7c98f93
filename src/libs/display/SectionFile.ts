import type { Columns } from '@/src/libs/columns';
import type { Survey } from '@/src/libs/geometry';
import type { ByteMapping, Inventory, SampleColumn, Segy } from '@/src/libs/segy';

/** What the display needs of an opened file. */
export interface SectionFile {
  segy: Segy;
  inventory: Inventory;
  samples: Columns<SampleColumn> | null;
  options: { mapping: ByteMapping };
  analysis: { survey: Survey };
}
