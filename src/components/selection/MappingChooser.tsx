import { groups } from 'd3-array';

import { ListRow, Sheet } from '@/components';
import { useFilesQuery } from '@/src/components/shared';
import {
  type ByteMapping,
  DEFAULT_MAPPING,
  MAPPED_FIELD_NAMES,
  MAPPED_FIELDS,
  spellMapping,
} from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';
import { listSome } from '@/src/utils/words';

import type { Change } from './ChangeSheet';

const spell = (mapping: ByteMapping): string =>
  MAPPED_FIELDS.map((name) => `${MAPPED_FIELD_NAMES[name]} from ${spellMapping(mapping[name])}`).join('\n');

const WORDS = { title: 'Apply a mapping', changed: 'Mapping saved' };

const SUGGESTED: Change = {
  ...WORDS,
  left: 'No suggestion',
  async changeOf({ id }, library) {
    const { suggestion } = (await library.openFile(id)).analysis;
    return suggestion && { mapping: suggestion.mapping };
  },
};

const changeTo = (mapping: ByteMapping): Change => ({
  ...WORDS,
  left: 'Already mapped so',
  changeOf: async ({ options }) => (spell(options.mapping) === spell(mapping) ? null : { mapping }),
});

interface Props {
  count: number;
  onChoose(change: Change): void;
  onClose(): void;
}

/** Offers each mapping that a file in the Library has. */
export function MappingChooser({ count, onChoose, onClose }: Props) {
  const { data: files = [] } = useFilesQuery();
  const standard = spell(DEFAULT_MAPPING);
  const custom = groups(files, ({ options }) => spell(options.mapping)).filter(
    ([words]) => words !== standard,
  );
  return (
    <Sheet open layout="flush" title={`Apply a mapping to ${countOf(count, 'file')}`} onClose={onClose}>
      <ListRow
        title="Each file’s suggested mapping"
        detail="A file without a suggestion stays as it is."
        chevron={false}
        onPress={() => onChoose(SUGGESTED)}
      />
      {custom.map(([words, some]) => (
        <ListRow
          key={words}
          title={`As in ${listSome(
            some.map(({ name }) => name),
            1,
          )}`}
          detail={words}
          chevron={false}
          onPress={() => onChoose(changeTo(some[0].options.mapping))}
        />
      ))}
      <ListRow
        title="The default mapping"
        detail={standard}
        chevron={false}
        onPress={() => onChoose(changeTo(DEFAULT_MAPPING))}
      />
    </Sheet>
  );
}
