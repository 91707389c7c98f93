import { useCallback, useState } from 'react';

import { type TaskState, useTask } from '@/src/components/shared';
import { everyTrace, type Field, filterTraces, type TraceList } from '@/src/libs/inventory';
import type { Inventory, InventoryColumn } from '@/src/libs/segy';
import { type NumberRule, readNumber } from '@/src/utils/readNumber';

import { useLatest } from './useLatest';

interface Typed {
  by?: InventoryColumn;
  from: string;
  to: string;
}

export interface TraceFilter extends Typed {
  field: Field;
  rule: NumberRule;
  isSet: boolean;
  isBackwards: boolean;
  change(change: Partial<Typed>): void;
  clear(): void;
  /** The traces that pass, once `task` has found them. Reading the file again does not take them away meanwhile. */
  list?: TraceList;
  task: TaskState<unknown>;
  /** Differs for each range. */
  key: string;
}

/** A range of one of `fields`, as it is typed. */
export function useTraceFilter(inventory: Inventory, fields: Field[]): TraceFilter {
  const [typed, setTyped] = useState<Typed>({ from: '', to: '' });
  const field = fields.find(({ column }) => column === typed.by) ?? fields[0];
  const { column } = field;
  const rule = { optional: true, decimals: column === 'shotpoint' };
  const least = readNumber(typed.from, rule).value ?? -Infinity;
  const most = readNumber(typed.to, rule).value ?? Infinity;
  const isSet = least > -Infinity || most < Infinity;
  const key = isSet ? `${column} ${least} ${most}` : '';
  const task = useTask(
    useCallback(
      async (job) => ({
        key,
        list: isSet ? await filterTraces(inventory, column, [least, most], job) : everyTrace(inventory),
      }),
      [inventory, column, least, most, isSet, key],
    ),
  );
  const found = useLatest(task.result);
  const list = found?.key === key && !task.failure ? found.list : undefined;
  const change = (part: Partial<Typed>): void => setTyped({ ...typed, ...part });
  const clear = (): void => change({ from: '', to: '' });
  return { ...typed, field, rule, isSet, isBackwards: least > most, change, clear, list, task, key };
}
