import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, makeStyles, NumberField, Row, SegmentedControl, space, Text, Touchable } from '@/components';
import {
  cornerEntries,
  type Draft,
  type Entry,
  FORMS,
  isTyped,
  MOST_CORNERS,
  type ReadDraft,
} from '@/src/libs/loadSheet';
import { SAMPLE_FORMATS, VERTICAL_UNITS, type VerticalUnit } from '@/src/libs/segy';

interface Props {
  draft: Draft;
  problems: ReadDraft['problems'];
  onChange(draft: Draft): void;
}

interface GroupProps extends Props {
  title: string;
  /** The entries of each line of fields. */
  lines: Entry[][];
  note?: string;
  children?: ReactNode;
}

const UNITS = (Object.keys(VERTICAL_UNITS) as VerticalUnit[]).map((unit) => ({ value: unit, label: unit }));
const CORNERS = Array.from({ length: MOST_CORNERS }, (_, at) => cornerEntries(at));

function Fields({ entry, draft, problems, onChange }: Props & { entry: Entry }) {
  const { labels, rule, isVertical } = FORMS[entry];
  const texts = labels.map((_, at) => draft.texts[entry]?.[at] ?? '');
  const type = (at: number, text: string): void =>
    onChange({
      ...draft,
      texts: { ...draft.texts, [entry]: texts.map((old, index) => (index === at ? text : old)) },
    });
  return labels.map((label, at) => (
    <NumberField
      key={label}
      grow
      label={isVertical ? `${label} (${draft.verticalUnit})` : label}
      rule={rule}
      value={texts[at]}
      error={problems[entry]?.[at]}
      hint={
        entry === 'formatCode'
          ? (SAMPLE_FORMATS[Number(texts[at])]?.name ?? '1 is IBM float, 5 IEEE float')
          : undefined
      }
      onChangeText={(text) => type(at, text)}
    />
  ));
}

function Group({ title, lines, note, children, ...form }: GroupProps) {
  const styles = useStyles();
  const { draft, onChange } = form;
  const entries = lines.flat();
  const clear = (): void =>
    onChange({
      ...draft,
      texts: { ...draft.texts, ...Object.fromEntries(entries.map((entry) => [entry, undefined])) },
    });
  return (
    <View style={styles.group}>
      <Row style={styles.head}>
        <Text role="heading" variant="label" color="inkMuted">
          {title}
        </Text>
        {entries.some((entry) => isTyped(draft, entry)) && (
          <Touchable aria-label={`Clear ${title.toLowerCase()}`} onPress={clear} style={styles.clear}>
            <Text variant="captionStrong" color="accent">
              Clear
            </Text>
          </Touchable>
        )}
      </Row>
      {lines.map((line) => (
        <Row key={line[0]}>
          {line.map((entry) => (
            <Fields key={entry} entry={entry} {...form} />
          ))}
        </Row>
      ))}
      {children}
      {note && (
        <Text variant="caption" color="inkMuted">
          {note}
        </Text>
      )}
    </View>
  );
}

/** Every value of a load sheet. */
export function ValueFields(form: Props) {
  const { draft, onChange } = form;
  const [added, setAdded] = useState(0);
  const typed = CORNERS.map((entries, at) => (entries.some((entry) => isTyped(draft, entry)) ? at + 1 : 0));
  // A corner stays in view once it has been, so that emptying a field does not take it away.
  if (Math.max(...typed) > added) setAdded(Math.max(...typed));
  const corners = CORNERS.slice(0, added).flat();
  return (
    <View>
      <Group
        {...form}
        title="Numbering"
        lines={[
          ['inlines', 'inlineStep'],
          ['crosslines', 'crosslineStep'],
          ['cdps', 'cdpStep'],
          ['records', 'recordStep'],
        ]}
      />
      <Group
        {...form}
        title="Samples"
        lines={[
          ['sampleIntervalUs', 'recordLengthMs'],
          ['samplesPerTrace', 'formatCode'],
        ]}
      >
        <SegmentedControl
          label="Vertical unit"
          options={UNITS}
          value={draft.verticalUnit}
          onChange={(verticalUnit) => onChange({ ...draft, verticalUnit })}
        />
      </Group>
      <Group
        {...form}
        title="Size and direction"
        lines={[['binSize'], ['azimuthDeg', 'traceCount']]}
        note="Lengths are in the file’s unit. The azimuth is that of rising crossline number, or from a line’s start to its end."
      />
      <Group
        {...form}
        title="Corners, or a line’s ends"
        lines={added > 0 ? [...corners.map((entry) => [entry]), ['cornerTolerance']] : []}
        note={
          added > 0
            ? 'Line numbers are optional. For a file in degrees, X is the longitude. Without a tolerance, half a bin is allowed.'
            : undefined
        }
      >
        {added < MOST_CORNERS && (
          <Button variant="secondary" icon={Plus} label="Add a corner" onPress={() => setAdded(added + 1)} />
        )}
      </Group>
      <Group
        {...form}
        title="Byte positions"
        lines={[
          ['inlineByte', 'crosslineByte'],
          ['xByte', 'yByte'],
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { gap: space.md, paddingBottom: space.lg, borderTopWidth: 1, borderColor: colors.rule },
  head: { minHeight: 44, marginBottom: -space.sm, justifyContent: 'space-between' },
  clear: { alignItems: 'flex-end', justifyContent: 'center' },
}));
