import type { Chart } from '@/src/libs/plot';
import { amplitudeSpectrum, type Band, bandwidthOf, type Spectrum } from '@/src/libs/signal';
import { formatMeasure } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { type GainedSection, readSamples } from './readRuns';
import { cellsInView, type Viewport } from './viewport';

/** An even spread of traces with this many samples in all is enough for a steady spectrum, and quick on a phone. */
const MOST_SAMPLES = 200_000;
/** Bandwidth is measured this far below the peak. */
const BAND_DROP_DB = 20;
const SHOWN_DB = 60;

/**
 * The spectrum of the samples in view, after any band-pass. Traces are balanced, or a pilot sweep or the few by the
 * source would be all that it showed. AGC would distort it, and is left out.
 */
export async function spectrumInView(
  { section, bandPass }: GainedSection,
  view: Viewport,
  job: Job,
): Promise<Spectrum | null> {
  const area = cellsInView(section, view);
  const samples = (area.toColumn - area.fromColumn) * (area.toRow - area.fromRow);
  if (samples <= 0) return null;
  const region = { ...area, columnStep: Math.ceil(samples / MOST_SAMPLES), rowStep: 1 };
  const traces = await readSamples({ section, bandPass, balanced: true, agcWindowMs: null }, region, job);
  return amplitudeSpectrum(traces.filter(Boolean), section.interval, job);
}

/** "Peak 31 Hz · 8–62 at -20 dB". */
export function describeSpectrum(spectrum: Spectrum, unit: string): string {
  const figure = (value: number): string => formatMeasure(value, value < 100 ? 1 : 0);
  const band = bandwidthOf(spectrum, BAND_DROP_DB).map(figure).join('–');
  return `Peak ${figure(spectrum.peakFrequency)} ${unit} · ${band} at -${BAND_DROP_DB} dB`;
}

/** A band-pass to start from: a spectrum's own band, kept clear of zero and of the Nyquist frequency. */
export function suggestedBand(spectrum: Spectrum | undefined, nyquist: number): Band {
  const [from, to] = spectrum ? bandwidthOf(spectrum, BAND_DROP_DB) : [0, nyquist];
  const low = Math.min(Math.max(from, nyquist / 25), nyquist / 3);
  const high = Math.min(Math.max(to, 3 * low), 0.6 * nyquist);
  return [Number(low.toPrecision(1)), Number(high.toPrecision(1))];
}

/** Each with 0 dB at its own peak, so that their shapes can be compared whatever their strengths. */
export function spectrumChart(spectra: { spectrum: Spectrum; label?: string }[], unit: string): Chart {
  const nyquist = Math.max(...spectra.map(({ spectrum }) => spectrum.frequencies.at(-1)!));
  return {
    description: `Amplitude spectrum. ${spectra.map(({ spectrum }) => describeSpectrum(spectrum, unit)).join('. ')}`,
    x: { title: unit, domain: [0, nyquist] },
    y: { title: 'dB', domain: [-SHOWN_DB, 0] },
    series: spectra.map(({ spectrum: { frequencies, decibels }, label }) => ({
      kind: 'line',
      x: frequencies,
      y: decibels,
      label,
    })),
  };
}
