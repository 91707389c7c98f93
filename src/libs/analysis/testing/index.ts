import { rowsAt } from '@/src/libs/columns';
import { DEFAULT_MAPPING, indexesFrom, INVENTORY_COLUMNS } from '@/src/libs/segy';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { analyse, assemble, prepare, unread } from '..';

function start(bytesOrSource, { mapping = {}, ...options }: any, store) {
  const source = 'read' in bytesOrSource ? bytesOrSource : memorySource(bytesOrSource);
  return unread(source, { ...options, mapping: { ...DEFAULT_MAPPING, ...mapping } }, store);
}

/** A file after every stage. The mapping need hold only the fields that differ. */
export function analysed(bytesOrSource, options = {}, store?) {
  return analyse(start(bytesOrSource, options, store), createJob());
}

/** A file as import leaves it, with its samples not yet read. */
export async function imported(bytesOrSource, options = {}, store?) {
  return assemble(await prepare(start(bytesOrSource, options, store), createJob()));
}

export function wholeInventory({ inventory }) {
  return rowsAt(inventory, INVENTORY_COLUMNS, indexesFrom(0, inventory.count));
}
