import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Toggle } from '@/components';
import { ChartView } from '@/src/components/plot';
import { FailureNotice, useTask } from '@/src/components/shared';
import {
  describeSpectrum,
  frequencyUnitOf,
  spectrumChart,
  spectrumInView,
  suggestedBand,
} from '@/src/libs/display';
import { nyquistOf, type Spectrum } from '@/src/libs/signal';
import type { Pane } from '../openPane';
import type { ViewerStore } from '../viewerStore';
import type { ControlsProps } from './ControlsProps';
import { NumberSetting } from './NumberSetting';

interface Props extends ControlsProps {
  panes: Pane[];
  store: ViewerStore;
}

const CHART_HEIGHT = 146;

const rounded = (value: number): number => Number(value.toPrecision(3));

/** The spectrum of what is in view, and the band-pass that shapes it. */
export function SpectrumControls({ settings: { bandPass }, onChange, panes, store }: Props) {
  const view = useSyncExternalStore(store.subscribe, () => store.getState().view);
  const { result, failure } = useTask(
    useCallback(
      async (job) => {
        const spectra: { spectrum: Spectrum; label?: string }[] = [];
        for (const [index, { picture }] of panes.entries()) {
          const spectrum = picture && view && (await spectrumInView(picture, view, job));
          if (spectrum) spectra.push({ spectrum, label: panes.length > 1 ? 'AB'[index] : undefined });
        }
        return spectra;
      },
      [panes, view],
    ),
  );
  const sections = panes.flatMap(({ section }) => section ?? []);
  const unit = frequencyUnitOf(sections[0]?.timeUnit ?? 'ms');
  const chart = result?.length ? spectrumChart(result, unit) : null;
  if (sections.length === 0) return null;

  const nyquist = rounded(Math.max(...sections.map(({ interval }) => nyquistOf(interval))));
  return (
    <>
      <View style={styles.chart}>
        <FailureNotice error={failure} />
        {result?.map(({ spectrum, label }) => (
          <Text key={label ?? ''} variant="monoSmall">
            {[label, describeSpectrum(spectrum, unit)].join(' ').trim()}
          </Text>
        ))}
        {chart && <ChartView chart={chart} height={CHART_HEIGHT} />}
        {!chart && !failure && (
          <Text variant="caption" color="inkMuted" align="center">
            {result ? 'The samples in view do not vary, so they have no spectrum.' : 'Finding the spectrum…'}
          </Text>
        )}
      </View>
      <Row style={styles.band}>
        <View style={bandPass && styles.besideFields}>
          <Toggle
            label="Band-pass"
            value={!!bandPass}
            onChange={(on) =>
              onChange({ bandPass: on ? suggestedBand(result?.[0]?.spectrum, nyquist) : null })
            }
          />
        </View>
        {bandPass && (
          <>
            <NumberSetting
              decimals
              label={`Low, ${unit}`}
              value={bandPass[0]}
              min={rounded(nyquist / 10_000)}
              max={rounded(0.99 * bandPass[1])}
              onChange={(low) => onChange({ bandPass: [low, bandPass[1]] })}
            />
            <NumberSetting
              decimals
              label={`High, ${unit}`}
              value={bandPass[1]}
              min={rounded(1.01 * bandPass[0])}
              max={nyquist}
              onChange={(high) => onChange({ bandPass: [bandPass[0], high] })}
            />
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT + 18, justifyContent: 'center' },
  band: { alignItems: 'flex-start' },
  besideFields: { paddingTop: 24 },
});
