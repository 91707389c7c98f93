import { router } from 'expo-router';
import { useState } from 'react';

import { Button, SheetFrame, Text, useToast } from '@/components';
import { type OpenedFile, RereadingStatus, useRereading, WithFile } from '@/src/components/shared';
import {
  DEFAULT_MAPPING,
  isSameField,
  MAPPED_FIELD_NAMES,
  MAPPED_FIELDS,
  type MappedField,
  mappingProblem,
} from '@/src/libs/segy';

import { draftOf, MappingField, mappingOf } from './MappingField';
import { SuggestionPanel } from './SuggestionPanel';
import { useMappingPreview } from './useMappingPreview';

const DISCARD = { title: 'Discard your changes?', message: 'The file keeps the mapping that it has now.' };

function mapFields<From, To>(
  fields: Record<MappedField, From>,
  convert: (field: From, name: MappedField) => To,
): Record<MappedField, To> {
  return Object.fromEntries(MAPPED_FIELDS.map((name) => [name, convert(fields[name], name)])) as Record<
    MappedField,
    To
  >;
}

function ByteMappingForm({ file }: { file: OpenedFile }) {
  const toast = useToast();
  const rereading = useRereading(file.record.id);
  const [drafts, setDrafts] = useState(() => mapFields(file.options.mapping, draftOf));
  const mapping = mapFields(drafts, mappingOf);
  const preview = useMappingPreview(file, mapping);
  const isChanged = MAPPED_FIELDS.some((name) => !isSameField(mapping[name], file.options.mapping[name]));
  const isValid = MAPPED_FIELDS.every((name) => !mappingProblem(mapping[name]));

  const save = (): Promise<void> =>
    rereading.apply({ mapping }, () => {
      toast('Mapping saved');
      router.back();
    });
  return (
    <SheetFrame
      title="Byte Mapping"
      onClose={router.back}
      unsaved={isChanged ? DISCARD : undefined}
      footer={
        <RereadingStatus rereading={rereading}>
          <Button label="Save" disabled={!isChanged || !isValid} onPress={save} />
        </RereadingStatus>
      }
    >
      <SuggestionPanel file={file}>
        {(suggested, changed) => (
          <Button
            variant="secondary"
            label="Apply to the fields below"
            disabled={changed.every((name) => isSameField(mapping[name], suggested[name]))}
            onPress={() =>
              setDrafts(
                mapFields(drafts, (draft, name) =>
                  changed.includes(name) ? draftOf(suggested[name]) : draft,
                ),
              )
            }
          />
        )}
      </SuggestionPanel>
      <Text variant="caption" color="inkMuted">
        {preview.caption}
      </Text>
      {MAPPED_FIELDS.map((name) => (
        <MappingField
          key={name}
          name={MAPPED_FIELD_NAMES[name]}
          draft={drafts[name]}
          preview={preview.valuesOf(name)}
          onChange={(draft) => setDrafts({ ...drafts, [name]: draft })}
        />
      ))}
      <Button
        variant="secondary"
        label="Reset to revision default"
        onPress={() => setDrafts(mapFields(DEFAULT_MAPPING, draftOf))}
      />
    </SheetFrame>
  );
}

export function ByteMappingSheet() {
  return <WithFile>{(file) => <ByteMappingForm file={file} />}</WithFile>;
}
