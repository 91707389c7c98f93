import type { Survey } from '@/src/libs/geometry';
import type { ByteMapping, Inventory, Segy } from '@/src/libs/segy';

/** What the display needs of an opened file. */
export interface SectionFile {
  segy: Segy;
  inventory: Inventory;
  options: { mapping: ByteMapping };
  analysis: { survey: Survey };
}
