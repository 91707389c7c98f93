import { viewOf } from '@/src/utils/byteSource';

import { type Tile, TRACE_PREFIX } from '../buildTile';

/** One trace of a tile as the shader sees it: each texel's three colours, and the row at which it is drawn. */
export function lineIn(tile: Tile, column: number) {
  const line = (column - tile.firstColumn) / tile.columnsPerLine;
  const float = viewOf(new Uint8Array(4));
  const texelAt = (texel: number): number => {
    const at = 4 * (line * tile.width + texel);
    for (let colour = 0; colour < 3; colour++)
      float.setUint8(tile.bigEndian ? colour : 2 - colour, tile.texels[at + colour]);
    return float.getFloat32(0);
  };
  return {
    count: texelAt(1),
    valueAt: (index: number) => texelAt(TRACE_PREFIX + index),
    rowOf: (index: number) => tile.firstRow + (texelAt(0) + index) * tile.rowsPerTexel,
  };
}
