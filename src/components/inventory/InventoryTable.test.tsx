import { fireEvent, render, screen } from '@testing-library/react-native';

import { imported } from '@/src/libs/analysis/testing';
import { createTable } from '@/src/libs/columns';
import { everyTrace } from '@/src/libs/inventory';
import { stackBytes } from '@/src/libs/segy/testing';

import { InventoryTable } from './InventoryTable';

const CHUNK_ROWS = 1000;

test('ten million traces come in pages, and only the chunks in view are loaded', async () => {
  const loaded = new Set();
  const inventory = {
    count: 10_000_000,
    chunkRows: CHUNK_ROWS,
    async chunk(number, names) {
      loaded.add(number);
      const table = createTable(names, CHUNK_ROWS, () => new Float64Array(CHUNK_ROWS).fill(number));
      return { ...table, first: number * CHUNK_ROWS };
    },
  };
  const props = {
    file: { ...(await imported(stackBytes())), inventory },
    fields: [{ column: 'inline', title: 'Inline' }],
    list: everyTrace(inventory),
    onOpen: jest.fn(),
  };
  await render(<InventoryTable {...props} sought={-1} />);
  await screen.findByLabelText(/^Trace 1, Inline 0,.*RMS –, Peak –$/);

  await fireEvent.press(screen.getByLabelText('Next page'));
  await fireEvent.press(await screen.findByLabelText(/^Trace 250002, Inline 250,/));
  expect(props.onOpen).toHaveBeenCalledWith(250_001);

  await screen.rerender(<InventoryTable {...props} sought={9_750_003} />);
  await screen.findByLabelText(/^Trace 9750004, Inline 9750,/);
  expect(screen.getByText('Rows 9,750,001 to 10,000,000')).toBeOnTheScreen();
  expect([...loaded]).toEqual([0, 249, 250, 9749, 9750]);
}, 30_000);
