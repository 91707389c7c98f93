import { StyleSheet, View } from 'react-native';

import { Row, SegmentedControl, space, Text, TextField } from '@/components';
import { type FieldMapping, isFloatType, mappingProblem } from '@/src/libs/segy';
import { readNumber } from '@/src/utils/readNumber';

/** A field's mapping as it is being typed. */
export type FieldDraft = Omit<FieldMapping, 'startByte'> & { startByte: string };

export function draftOf(field: FieldMapping): FieldDraft {
  return { ...field, startByte: String(field.startByte) };
}

export function mappingOf(draft: FieldDraft): FieldMapping {
  return { ...draft, startByte: readNumber(draft.startByte).value ?? NaN };
}

interface Props {
  name: string;
  draft: FieldDraft;
  /** The values that the draft would read. */
  preview: string;
  onChange(draft: FieldDraft): void;
}

const LENGTHS = ([2, 4] as const).map((value) => ({ value, label: `${value} bytes` }));
const TYPES = [
  { value: 'signed', label: 'Signed' },
  { value: 'unsigned', label: 'Unsigned' },
  { value: 'float', label: 'IEEE float' },
  { value: 'ibm', label: 'IBM float' },
] as const;

export function MappingField({ name, draft, preview, onChange }: Props) {
  const problem = mappingProblem(mappingOf(draft));
  return (
    <View style={styles.field}>
      <Row style={styles.inputs}>
        <TextField
          grow
          label={`${name} start byte`}
          keypad="digits"
          selectTextOnFocus
          value={draft.startByte}
          onChangeText={(startByte) => onChange({ ...draft, startByte })}
        />
        <View style={styles.fill}>
          <SegmentedControl
            hideLabel
            label={`${name} length`}
            options={LENGTHS}
            value={draft.length}
            onChange={(length) => onChange({ ...draft, length })}
          />
        </View>
      </Row>
      <SegmentedControl
        hideLabel
        label={`${name} type`}
        options={TYPES}
        value={draft.type}
        onChange={(type) => onChange({ ...draft, type, length: isFloatType(type) ? 4 : draft.length })}
      />
      {problem ? (
        <Text role="alert" variant="caption" color="fail">
          {problem}
        </Text>
      ) : (
        <Text variant="monoSmall" color="inkMuted">
          {preview}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm, paddingBottom: space.sm },
  inputs: { alignItems: 'flex-end' },
  fill: { flex: 1 },
});
