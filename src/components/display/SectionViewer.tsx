import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/components';
import { DecodeOffer } from '@/src/components/reading';
import { type OpenedFile, TaskPending } from '@/src/components/shared';
import { FileWork } from '@/src/components/work';
import {
  describeLine,
  type DisplaySettings,
  fit,
  GAP,
  limitsOf,
  type Line,
  lineThrough,
  type LineUnit,
  lineUnitsOf,
  linkedShadings,
  spacingFor,
  spacingSetting,
  type Viewport,
} from '@/src/libs/display';
import { ClipControls } from './controls/ClipControls';
import { ControlsSheet } from './controls/ControlsSheet';
import { GainControls } from './controls/GainControls';
import { PictureControls } from './controls/PictureControls';
import { SpectrumControls } from './controls/SpectrumControls';
import { StripControls } from './controls/StripControls';
import { TraceControls } from './controls/TraceControls';
import { DisplayBar } from './DisplayBar';
import { plotWidthIn, type Size } from './drawing/SectionScene';
import { FullScreen } from './FullScreen';
import { glideTo } from './glideTo';
import { DIFFERENCE, LinkedControls, type Solo } from './LinkedControls';
import { displayProblem } from './openPane';
import { PaneFrame } from './PaneFrame';
import { DifferenceTitle, PaneTitle } from './PaneTitle';
import { RescaleChip } from './RescaleChip';
import { SectionPlot } from './SectionPlot';
import type { ScreenLook } from './snapshotSection';
import { TappedTraceSheet } from './TappedTraceSheet';
import { useHeldClip } from './useHeldClip';
import { usePanes } from './usePanes';
import { useTraceMark } from './useTraceMark';
import { useViewerState } from './useViewerState';
import { useViewport } from './useViewport';
import { useViewportPause } from './useViewportPause';
import { VerticalUnitControl } from './VerticalUnit';

interface Props {
  /** Kept in step. A new array loads them afresh. */
  files: OpenedFile[];
  names?: string[];
  initial: DisplaySettings;
  /** A trace of the first file to point out, within the initial window. */
  markedTrace?: number;
  /** Told all the settings, and those of them that the user has just changed. */
  onSettings?(settings: DisplaySettings, change: Partial<DisplaySettings>): void;
  onHasPicture?(hasPicture: boolean): void;
  /** Told when the sections need all the height that can be spared. */
  onCramped?(isCramped: boolean): void;
  /** Told the viewport whenever it comes to rest. */
  onViewport?(view: Viewport): void;
  /** Told what else a snapshot needs to look like the screen. */
  onLook?(look: ScreenLook): void;
  /** Given while the section has the whole screen. */
  onLeaveFullScreen?(): void;
}

/** Under this height, two sections and the controls leave no room for anything else. */
const LOW_SCREEN = 750;

/** Sections with their gestures and controls. */
export function SectionViewer(props: Props) {
  const { files, names, initial, markedTrace, onSettings, onViewport, onHasPicture, onCramped } = props;
  const styles = useStyles();
  const screen = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const { store, settings, hasControls, apply } = useViewerState(initial, onSettings);
  const [solo, setSolo] = useState<Solo>(null);
  const [hasOneScale, setHasOneScale] = useState(false);
  const { loaded, isLoading, failure, fail, retry, checkAmplitudes } = usePanes(
    files,
    settings,
    solo === DIFFERENCE,
  );
  const { panes: allPanes, amplitudes } = loaded ?? {};
  const panes = useMemo(() => allPanes?.slice(0, DIFFERENCE), [allPanes]);
  const { marks, tapped, tap, closeTapped } = useTraceMark(allPanes, markedTrace);

  const { mode } = settings;
  const width = size?.width;
  const sections = useMemo(() => panes?.flatMap(({ picture }) => picture?.section ?? []) ?? [], [panes]);
  const limits = useMemo(
    () => (width && sections.length > 0 ? limitsOf(sections, mode, plotWidthIn(width)) : null),
    [sections, mode, width],
  );
  const clip = useHeldClip(settings, panes, amplitudes);
  const { shading, heldFrom } = clip;
  const { shadings, apart } = useMemo(
    () => linkedShadings(settings, clip.amplitudes, hasOneScale),
    [settings, clip.amplitudes, hasOneScale],
  );
  const { onLook, onLeaveFullScreen } = props;
  useEffect(() => {
    if (width) onLook?.({ shading, heldFrom, mark: marks[0], width });
  }, [onLook, shading, heldFrom, marks, width]);

  const spacing = limits ? spacingFor(settings.traceSpacingPx, limits) : 1;
  const viewport = useViewport(store, {
    limits,
    spacing,
    firstColumn: sections[0]?.firstColumn ?? 0,
    focus: marks[0]?.column,
  });
  useViewportPause(viewport, (view) => {
    onViewport?.(view);
    store.dispatch({ type: 'rested', view });
    const traceSpacingPx = limits
      ? spacingSetting(view, limits, store.getState().latest.traceSpacingPx)
      : undefined;
    // A fit is rendered, so that it follows the next change of size.
    if (traceSpacingPx !== undefined)
      apply(traceSpacingPx === 'fit' ? 'changed' : 'pinched', { traceSpacingPx });
  });

  const beside = screen.width > screen.height;
  const isCramped = hasControls && files.length > 1 && !beside && screen.height < LOW_SCREEN;
  const hasPicture = !failure && sections.length > 0;
  useEffect(() => void onCramped?.(isCramped), [onCramped, isCramped]);
  useEffect(() => void onHasPicture?.(hasPicture), [onHasPicture, hasPicture]);

  const change = (changed: Partial<DisplaySettings>): void => apply('changed', changed);

  function lineInView(unit: LineUnit): Promise<Line> {
    const file = files.find((one) => lineUnitsOf(one).includes(unit))!;
    const { left, right } = viewport.get() ?? { left: 0, right: 0 };
    const traces = sections.find(({ segy }) => segy === file.segy)?.traces ?? [];
    const middle = traces.findLast((trace, column) => trace !== GAP && column <= (left + right) / 2);
    return lineThrough(file, unit, middle ?? 0);
  }

  if (failure || !loaded || !panes)
    return <TaskPending title="Reading traces" task={{ failure, progress: 0, retry }} />;

  const controls = { settings, onChange: change };
  const totalColumns = Math.max(
    0,
    ...(settings.line || settings.matchedBy
      ? sections.map((section) => section.totalColumns)
      : files.map(({ segy }) => segy.layout.traceCount)),
  );
  // Until the difference is ready, A stands in for it.
  const seen = solo === DIFFERENCE && !loaded.panes[solo] ? 0 : solo;
  const drawn = seen === DIFFERENCE ? [seen] : [...panes.keys()];
  const fileOf = (index: number): OpenedFile => files[index] ?? files[0];
  return (
    <View style={[styles.viewer, beside && styles.row]}>
      <View style={styles.fill}>
        <View style={[styles.fill, beside && styles.row]}>
          {drawn.map((index) => {
            const { picture, section, problem } = loaded.panes[index];
            const isDifference = index === DIFFERENCE;
            return (
              <PaneFrame
                // The difference takes over A's canvas, which saves making a third.
                key={isDifference ? 0 : index}
                title={
                  isDifference ? (
                    <DifferenceTitle peak={loaded.amplitudes[index]?.peak} />
                  ) : (
                    names && <PaneTitle {...{ names, index }} width={width ?? 0} />
                  )
                }
                layer={seen === null ? undefined : index === seen ? 'seen' : 'unseen'}
                problem={problem}
                remedy={
                  isDifference ? null : section?.scannedOnly && section.totalColumns === 0 ? (
                    <FileWork file={files[index]} />
                  ) : (
                    <DecodeOffer file={files[index]} />
                  )
                }
                remark={isLoading ? 'Reading traces…' : loaded.amplitudes[index]?.blank}
                onSize={index === drawn[0] ? setSize : undefined}
              >
                {picture && limits && size && (
                  <SectionPlot
                    {...{ picture, viewport, limits, size }}
                    shading={shadings[index]}
                    file={fileOf(index)}
                    stripChoice={isDifference ? null : settings.strip}
                    tools={loaded.tools}
                    labelRows={Math.max(...sections.map(({ labels }) => labels.length))}
                    mark={marks[index]}
                    onTap={(touch) => tap(index, touch, shadings[index]).catch(fail)}
                    onRefined={checkAmplitudes}
                    onError={fail}
                  />
                )}
              </PaneFrame>
            );
          })}
          <RescaleChip clip={clip} />
          {onLeaveFullScreen && (
            <FullScreen
              label={sections[0]?.line ? describeLine(sections[0].line) : undefined}
              onLeave={onLeaveFullScreen}
            />
          )}
        </View>
        {!isCramped && !onLeaveFullScreen && !files.every(displayProblem) && (
          <DisplayBar
            {...{ files, settings, store }}
            panes={panes}
            isCovered={!!tapped}
            onError={fail}
            onChange={change}
            onFit={limits ? () => glideTo(viewport, fit(limits)) : undefined}
            onOpenControls={hasControls ? undefined : () => store.dispatch({ type: 'controlsOpened' })}
          >
            {files.length > 1 && (
              <LinkedControls
                {...{ solo, apart, hasOneScale }}
                onSolo={hasControls ? undefined : setSolo}
                onOneScale={setHasOneScale}
              />
            )}
          </DisplayBar>
        )}
        {tapped && <TappedTraceSheet file={fileOf(tapped.pane)} tapped={tapped} onClose={closeTapped} />}
      </View>
      {hasControls && (
        <ControlsSheet
          place={beside ? 'beside' : isCramped ? 'low' : 'under'}
          onClose={() => store.dispatch({ type: 'controlsClosed' })}
          pages={{
            Picture: <PictureControls {...controls} {...{ spacing, shading }} />,
            Gain: (
              <GainControls {...controls} clipPct={shading.clipPct} timeUnit={sections[0]?.timeUnit ?? 'ms'}>
                <ClipControls {...controls} clip={clip} />
              </GainControls>
            ),
            Spectrum: <SpectrumControls {...controls} panes={panes} store={store} />,
            Traces: (
              <TraceControls
                {...controls}
                {...{ files, totalColumns, lineInView }}
                matchingKeys={initial.matchedBy}
              />
            ),
            Axes: (
              <>
                {sections[0] && (
                  <StripControls
                    {...controls}
                    file={files.find(({ segy }) => segy === sections[0].segy)!}
                    section={sections[0]}
                  />
                )}
                {files.length === 1 && <VerticalUnitControl file={files[0]} />}
              </>
            ),
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
