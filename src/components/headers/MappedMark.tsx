import { Text } from '@/components';
import { type ByteMapping, describeMapping, MAPPED_FIELD_NAMES, type MappedField } from '@/src/libs/segy';

/** Says what the saved mapping reads from a field's bytes, and how. */
export function MappedMark({ mapping, field }: { mapping: ByteMapping; field: MappedField }) {
  return (
    <Text variant="captionStrong" color="accent">
      {`Mapped as ${MAPPED_FIELD_NAMES[field]} (${describeMapping(mapping[field])})`}
    </Text>
  );
}
