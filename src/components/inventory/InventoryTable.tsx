import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useEffect, useRef, useState } from 'react';

import { DataTable, type DataTableHandle, IconButton, makeStyles, Row, space, Text } from '@/components';
import { type OpenedFile, TaskPending, useTask } from '@/src/components/shared';
import { type Field, readRows, type TraceList } from '@/src/libs/inventory';
import { formatCount } from '@/src/utils/formatNumber';

import { inventoryColumns } from './inventoryColumns';
import { useLatest } from './useLatest';

interface Props {
  file: OpenedFile;
  fields: Field[];
  list: TraceList;
  /** The place in the list to scroll to and mark, or -1. */
  sought: number;
  onOpen(trace: number): void;
}

/** A scroll view cannot be much taller than this many rows. */
const PAGE_ROWS = 250_000;
/** The rows are loaded from one step above the top of the view to three below it. */
const STEP_ROWS = 50;

const roundDown = (value: number, step: number): number => value - (value % step);

/** A list of traces of any length, in pages. Only the rows near those in view are loaded. */
export function InventoryTable({ file, fields, list, sought, onOpen }: Props) {
  const styles = useStyles();
  const table = useRef<DataTableHandle>(null);
  const reached = Math.max(0, Math.min(sought, list.count - 1));
  // An object, so that each jump scrolls, even to the same place as the last.
  const [target, setTarget] = useState({ place: reached, reached });
  const [step, setStep] = useState(roundDown(reached, STEP_ROWS));
  function jumpTo(place: number): void {
    setTarget({ place, reached });
    setStep(roundDown(place, STEP_ROWS));
  }
  if (target.reached !== reached) jumpTo(reached);
  const pageStart = roundDown(target.place, PAGE_ROWS);
  const pageEnd = Math.min(list.count, pageStart + PAGE_ROWS);

  const task = useTask(
    useCallback(async () => {
      const first = Math.max(0, step - STEP_ROWS);
      const traces = await list.slice(first, step + 3 * STEP_ROWS);
      const rows = await readRows(
        file,
        fields.map(({ column }) => column),
        traces,
      );
      return { first, traces, columns: inventoryColumns(fields, file.analysis.survey, traces, rows) };
    }, [file, fields, list, step]),
  );
  const loaded = useLatest(task.result);
  const isReady = !!loaded && !task.failure;
  const cell = useCallback(
    (row: number, column: number) => loaded!.columns[column].texts[pageStart + row - loaded!.first] ?? '',
    [loaded, pageStart],
  );
  const open = useCallback(
    (row: number) => {
      const trace = loaded!.traces[pageStart + row - loaded!.first];
      if (trace !== undefined) onOpen(trace);
    },
    [loaded, pageStart, onOpen],
  );
  useEffect(() => table.current?.scrollToRow(target.place % PAGE_ROWS), [target, isReady]);

  if (!isReady) return <TaskPending title="Reading the inventory" task={task} />;
  return (
    <>
      <DataTable
        ref={table}
        label="Trace inventory"
        columns={loaded.columns}
        rowCount={pageEnd - pageStart}
        cell={cell}
        rowTone={(row) => (pageStart + row === sought ? 'info' : undefined)}
        onRowPress={open}
        onTopRow={(row) => setStep(roundDown(pageStart + row, STEP_ROWS))}
      />
      {list.count > PAGE_ROWS && (
        <Row style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            disabled={pageStart === 0}
            onPress={() => jumpTo(pageStart - PAGE_ROWS)}
          />
          <Text variant="captionStrong" align="center" style={styles.fill}>
            {`Rows ${formatCount(pageStart + 1)} to ${formatCount(pageEnd)}`}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            disabled={pageEnd === list.count}
            onPress={() => jumpTo(pageEnd)}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pager: {
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
}));
