import {
  alongLine,
  type Key,
  KEYS,
  type Layer,
  LAYER_COLUMNS,
  listKeys,
  type Survey,
} from '@/src/libs/geometry';
import { isUniform } from '@/src/libs/columns';
import { type Inventory, INVENTORY_TITLES, type InventoryColumn } from '@/src/libs/segy';

/** A column of the inventory, under the name that the file's kind of data gives it. */
export interface Field {
  column: InventoryColumn;
  title: string;
  shortTitle?: string;
}

export interface KindFields {
  shown: Field[];
  /** Those that the traces can be filtered by. There is always one. */
  filters: Field[];
}

const SHOTPOINTS = ['shotpoint', 'sourcePoint'] as const;
/** Where the traces have no keys, the numbers that their kind would have, so that their absence shows. */
const USUAL_KEYS: Partial<Record<Survey['kind'], Key[]>> = { line: ['cdp'], shots: ['record', 'channel'] };

const fieldOf = (column: InventoryColumn): Field => ({ column, title: INVENTORY_TITLES[column] });

function keyField(key: Key): Field {
  const { column, title, short } = KEYS[key];
  return { column, title, shortTitle: short };
}

function layersOf({ kind, layers, mainLayers }: Survey): Layer[] {
  if (kind === 'volume' || layers.length === 0) return kind === 'shots' ? ['source', 'receiver'] : ['cdp'];
  return kind !== 'gathers' && mainLayers.length > 0 ? mainLayers : layers;
}

/** A line's shotpoint is at bytes 197-200, or in older files at 17-20, or nowhere. */
async function shotpointField(inventory: Inventory): Promise<Field[]> {
  const chunk = await inventory.chunk(0, SHOTPOINTS);
  const column = SHOTPOINTS.find((name) => !isUniform(chunk[name]));
  return column ? [{ column, title: 'Shotpoint', shortTitle: 'SP' }] : [];
}

/** The header values that matter for a kind of data: its numbers, its positions, the scalar and the offset. */
export async function kindFields(inventory: Inventory, survey: Survey): Promise<KindFields> {
  const { kind, keys, numbering } = survey;
  const numbers = (keys ? listKeys(keys) : (USUAL_KEYS[kind] ?? ['inline', 'crossline'])).map(keyField);
  const shotpoint = kind === 'line' && inventory.count > 0 ? await shotpointField(inventory) : [];
  const along = kind === 'line' && numbering ? alongLine(numbering).key : null;
  const positions = layersOf(survey).flatMap((layer) => LAYER_COLUMNS[layer]);
  return {
    shown: [...numbers, ...shotpoint, ...[...positions, 'scalar' as const, 'offset' as const].map(fieldOf)],
    filters: kind === 'shots' ? numbers : [along ? keyField(along) : numbers[0], ...shotpoint],
  };
}
