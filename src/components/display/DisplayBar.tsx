import Maximize from 'lucide-react-native/icons/maximize';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, makeStyles, Row, space, Text } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import {
  describeFilters,
  describePairing,
  describeScan,
  type DisplaySettings,
  partsShown,
} from '@/src/libs/display';
import { LineSlider } from './LineSlider';
import type { Pane } from './openPane';
import { Stepper } from './Stepper';
import { useLineSteps } from './useLineSteps';
import type { ViewerStore } from './viewerStore';

interface Props {
  files: OpenedFile[];
  panes: Pane[];
  settings: DisplaySettings;
  store: ViewerStore;
  /** A sheet lies over it. It keeps its room, so that the section does not move. */
  isCovered: boolean;
  onChange(change: Partial<DisplaySettings>): void;
  onError(error: Error): void;
  /** Left out while there is no picture. */
  onFit?(): void;
  /** Left out while the controls are open. */
  onOpenControls?(): void;
  /** Rows of its own on a tall screen, and part of the one row on a wide one. */
  children?: ReactNode;
}

/** Under the section: which part of the file it shows, and the way to the rest and to the controls. */
export function DisplayBar({
  files,
  panes,
  settings,
  store,
  isCovered,
  onChange,
  onError,
  onFit,
  onOpenControls,
  children,
}: Props) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const stepLine = useLineSteps(files, store, onChange, onError);
  const sections = useMemo(() => panes.flatMap(({ section }) => section ?? []), [panes]);
  const { line } = settings;
  const { steps, timeUnit = 'ms' } = sections[0] ?? {};
  const partial = sections.find(({ scannedOnly }) => scannedOnly);
  const notes = [
    ...describePairing(sections),
    ...describeFilters(settings, timeUnit),
    ...(partial ? [describeScan(partial)] : []),
  ];

  const isWide = screen.width > screen.height;
  const isSameUnit =
    line?.axis === sections[0]?.line?.axis &&
    (line?.bin === undefined) === (sections[0]?.line?.bin === undefined);
  // Open controls take its room, and have the number.
  const slider = line &&
    steps &&
    isSameUnit &&
    onOpenControls &&
    steps.stops.some(({ length }) => length > 1) && (
      <View style={[styles.slider, isWide && styles.beside]}>
        <LineSlider line={line} stops={steps.stops} onChange={(chosen) => onChange({ line: chosen })} />
      </View>
    );
  const note = notes.length > 0 && (
    <Text variant="caption" color="inkMuted" style={styles.notes}>
      {notes.join(' · ')}
    </Text>
  );
  return (
    <View aria-hidden={isCovered} style={[styles.bar, isCovered && styles.covered]}>
      {!isWide && children}
      {!isWide && note}
      {!isWide && slider}
      <Row gap="xs">
        <View style={styles.parts}>
          {partsShown(sections, settings).map((part) => (
            <Stepper
              key={part.noun}
              {...{ part, store }}
              onStep={(side) => (part[side]?.line ? stepLine(side) : onChange(part[side]!))}
            />
          ))}
          {isWide && slider}
          {isWide && note}
          {isWide && children}
        </View>
        {onFit && <IconButton icon={Maximize} label="Fit to screen" onPress={onFit} />}
        {onOpenControls && <IconButton icon={SlidersHorizontal} label="Controls" onPress={onOpenControls} />}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingHorizontal: space.xs, paddingVertical: 2, borderTopWidth: 1, borderColor: colors.rule },
  covered: { opacity: 0, pointerEvents: 'none' },
  parts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  slider: { paddingHorizontal: space.md },
  beside: { flexGrow: 8, flexBasis: 140 },
  notes: { paddingHorizontal: space.md, paddingTop: space.xs, flexShrink: 1 },
}));
