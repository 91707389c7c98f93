import { useCallback } from 'react';
import { Button, Panel, Row, SegmentedControl, Text } from '@/components';
import { FailureNotice, type OpenedFile, useRereading, useTask } from '@/src/components/shared';
import {
  formatVertical,
  suggestVerticalUnit,
  VERTICAL_UNITS,
  type VerticalUnit,
  verticalUnitOf,
} from '@/src/libs/segy';

const UNITS = (Object.keys(VERTICAL_UNITS) as VerticalUnit[]).map((unit) => ({ value: unit, label: unit }));

function UnitChoice({ file: { record, options } }: { file: OpenedFile }) {
  const { apply, failure } = useRereading(record.id);
  return (
    <>
      <SegmentedControl
        label="Vertical unit of this file"
        options={UNITS}
        value={verticalUnitOf(options)}
        onChange={(verticalUnit) => apply({ verticalUnit })}
      />
      {failure && <FailureNotice error={failure} />}
    </>
  );
}

/** A file with no sample interval is drawn by sample number, which has no unit. */
export function VerticalUnitControl({ file }: { file: OpenedFile }) {
  return file.segy.layout.sampleIntervalUs > 0 && <UnitChoice file={file} />;
}

/** Until a unit is chosen, offers the one that the file's headers point to. */
export function VerticalUnitOffer({ file: { record, segy, inventory } }: { file: OpenedFile }) {
  const { apply, failure } = useRereading(record.id);
  const { result } = useTask(useCallback(() => suggestVerticalUnit(segy, inventory), [segy, inventory]));
  const { sampleIntervalUs } = segy.layout;
  if (!result || record.options.verticalUnit || sampleIntervalUs === 0) return null;
  const { unit, reason } = result;
  return (
    <Panel padded>
      <Text variant="caption">
        {`${reason} Samples may be ${formatVertical(sampleIntervalUs / 1000, unit)} apart, not ${formatVertical(sampleIntervalUs / 1000, 'ms')}.`}
      </Text>
      <Row>
        <Button grow variant="secondary" label="Keep ms" onPress={() => apply({ verticalUnit: 'ms' })} />
        <Button grow label={`Use ${unit}`} onPress={() => apply({ verticalUnit: unit })} />
      </Row>
      {failure && <FailureNotice error={failure} />}
    </Panel>
  );
}
