import { MAX_SAMPLES, MAX_TRACES, SETTING_RANGES } from '@/src/libs/display';
import { formatCount, formatMeasure } from '@/src/utils/formatNumber';

import type { ArticleText } from '../Article';

function rangeOf(setting: keyof typeof SETTING_RANGES): string {
  const { min, max } = SETTING_RANGES[setting];
  return `${formatMeasure(min)} to ${formatMeasure(max)}`;
}

export const DISPLAY_ARTICLES: ArticleText[] = [
  {
    id: 'display-modes',
    title: 'Display modes',
    summary: 'Wiggle, wiggle with fill and variable density, and when to use each.',
    tags: ['wiggle', 'variable area', 'density', 'colour map', 'color', 'greyscale', 'spacing', 'section'],
    body: `
A section shows traces side by side, with time running down from each trace’s recording delay.

## Wiggle

Each trace is a line that swings right for a positive sample and left for a negative one. It shows the shape
of the wavelet, and suits a few dozen traces.

## Wiggle with fill

The same line with its right lobes filled, also called variable area. The filled peaks join up across traces,
so an event is easier to follow.

## Variable density

Each sample is a patch of colour. It suits many traces, and shows structure and faults best.

| Colour map | Negative | Positive |
| --- | --- | --- |
| Greyscale | White | Black |
| Red-white-blue | Red | Blue |
| Sequential | Purple | Yellow |

Data with no negative values, such as velocities, uses the whole range of colours. The sequential map suits
it best, and takes typed limits, so that two files can be given the same scale. Where there is no
trace, the section is a pale blue-grey.

## Reading the picture

- A wiggle at the [clip level](gain-and-clip) swings by one trace spacing.
- Traces are not blended into each other, so an empty one shows as a stripe.
- Zoomed out, several samples share a pixel, and a spike among them still shows.
- At most ${formatCount(MAX_TRACES)} traces of ${formatCount(MAX_SAMPLES)} samples are drawn at once. A longer
  stacked line is shown whole by leaving traces out: “1 in 3” means every third.
- The arrows and the slider under the section step by line, record or gather.
- Tap a trace for its time and stored amplitude, and pull that sheet up for its header.
- The samples may be in [depth, or in nanoseconds](vertical-unit).
- A volume can also be seen from above, as a [time slice](time-slice).
`,
  },
  {
    id: 'gain-and-clip',
    title: 'Gain and clip',
    summary: 'Bringing out weak events, and what that hides.',
    tags: [
      'AGC',
      'automatic gain control',
      'RMS',
      'amplitude',
      'percentile',
      'scaling',
      'contrast',
      'balance',
    ],
    body: `
Amplitudes in SEG-Y have no fixed scale, and they fade with time. Gain and clip fit them to the screen.
Neither changes the file.

## Clip

The clip level is the amplitude that gets the full colour or the full swing. Anything larger is drawn as if
it were that level.

It is set as a percentile, ${rangeOf('clipPct')}%, of the sizes of the section’s samples, leaving out zeros. At
98%, the largest 2% are clipped. At 100% none is, and one spike can make the rest look blank.

The level is held from line to line, so that a line which is too strong or too weak looks it. **Rescale** takes
the level from the traces on screen. The strip above the section gives each trace’s RMS as stored, whatever
the gain: a gap in it is a dead trace, and a lone tall bar a noisy one.

## Constant gain

Multiplies every sample by one value, ${rangeOf('gainValue')}. Strong events stay stronger than weak ones, until they
reach the clip level.

## Automatic gain control

AGC divides each sample by the root mean square (RMS) of a window centred on it, ${rangeOf('agcWindowMs')} ms long. Weak
and strong parts of a trace come out alike, and the shorter the window, the more so.

AGC destroys relative amplitude. It dims a bright spot, lifts the noise in the water column and leaves a
quiet band beside a strong event. Turn it off before you judge or compare amplitudes.

## Trace balance

Divides each trace by its own RMS, so that near and far traces of a record come out alike. Amplitudes down a
trace keep their proportions, but a weak or noisy channel no longer stands out.

## The order

1. Samples that are not finite numbers become zero.
2. The [band-pass](spectrum-and-band-pass), trace balance and AGC are applied in turn, if they are on.
3. The clip level is found.
4. Constant gain and [polarity](polarity) are applied.
5. The result is clipped and drawn.

Compare uses one clip level for both files, the greater of the two, so that a change in amplitude shows.
`,
  },
  {
    id: 'spectrum-and-band-pass',
    title: 'Spectrum and band-pass',
    summary: 'Which frequencies the traces hold, and how to look past noise.',
    tags: ['frequency', 'filter', 'Hz', 'dB', 'bandwidth', 'Nyquist', 'Butterworth', 'notch', 'ground roll'],
    body: `
The amplitude spectrum shows how strong each frequency is in the traces and times in view. Zoom in to
measure one part of a section. Every trace counts alike, however strong, and [AGC](gain-and-clip) is left out.

## Reading it

The strongest frequency is the peak, at 0 dB. At −6 dB the amplitude is half of that, and at −20 dB a tenth.
The bandwidth is given at −20 dB. The axis ends at the Nyquist frequency, the highest that the sample
interval can hold: 125 Hz at 4 ms.

| What you see | A usual cause |
| --- | --- |
| A narrow spike at 50 or 60 Hz | Power lines |
| A hump below about 15 Hz | Ground roll on land, swell at sea |
| Evenly spaced notches | The ghost from the sea surface |
| No fall before the Nyquist frequency | Spikes, clipping or aliasing |

## Band-pass

The band-pass keeps the frequencies between its low and high corners. Amplitude is halved at each corner,
and falls by 24 dB an octave beyond it. The filter is zero-phase, so no event moves in time, but a sharp
first break gains a small ripple before it. It does not change the file, and the caption names it.
`,
  },
  {
    id: 'polarity',
    title: 'Polarity',
    summary: 'What a peak means, and how to check it.',
    tags: ['reversed', 'normal', 'peak', 'trough', 'phase', 'impedance', 'sign'],
    body: `
With **normal** polarity the app draws the numbers as they are stored. A positive sample is a peak: it swings
right, and is black or blue. **Reversed** multiplies every sample by −1, so that each peak becomes a trough.

“Normal” here says nothing about the rocks. That depends on how the data was recorded and processed.

## Two conventions

A reflection comes from a change in acoustic impedance, which is density times velocity. In zero-phase data,
one convention stores a downward rise in impedance as a peak, and the other as a trough. Both are common, and
their names vary, so a good [text header](text-header) spells it out.

Bytes 3257–3258 say whether a rise in pressure was recorded as a negative number (1) or a positive one (2).
The field is often unset, and processing may have changed the sign since.

## Checking it

In marine data, look at the seabed, which is nearly always a rise in impedance. Turn
[AGC](gain-and-clip) off, set the clip to 100% and zoom in with [wiggles](display-modes). A zero-phase seabed
is one strong lobe between two smaller ones of the other sign. If it is lopsided, the data is probably not
zero-phase.

In the sample stack the seabed is a peak, and the top of the bright spot, a drop in impedance, is a trough.
`,
  },
  {
    id: 'vertical-unit',
    title: 'Time, depth and radar',
    summary: 'What the vertical axis measures, and how to set its unit.',
    tags: ['depth', 'metres', 'feet', 'nanoseconds', 'picoseconds', 'radar', 'GPR', 'unit', 'axis'],
    body: `
SEG-Y states the sample interval in microseconds and the delay in milliseconds. Depth sections and ground
radar have no fields of their own, so they use these with another meaning.

| Data | Interval in | Axis in |
| --- | --- | --- |
| Seismic time | Microseconds | ms |
| Ground radar | Picoseconds | ns |
| Depth | Millimetres | m |
| Depth | Thousandths of a foot | ft |

## Which is it?

Revision 2 marks a trace in depth with code 25 at bytes 29–30, but few files use it. The
[text header](text-header) should say. When either does, the File Overview offers the unit.

You can also choose it in the Display’s controls, under Axes. It renames the values on every screen and in the
report, and converts nothing. Check the record length afterwards: a file that stores its interval in whole
metres needs that interval set as well, in millimetres.
`,
  },
  {
    id: 'time-slice',
    title: 'Time slices',
    summary: 'A volume from above, and the faults that it shows.',
    tags: ['slice', 'depth slice', 'map view', 'footprint', 'stripes', '3D'],
    body: `
A time slice takes one sample from every trace of a volume and lays them out as a map. Open it with the layers
button at the top of the Display.

Geology curves across a slice. A fault in the data runs straight, along an inline or a crossline:

- A stripe of another strength is a line that was scaled or merged differently.
- A fine, regular pattern in the shallow slices is the footprint of the acquisition.
- A step along a straight edge is a time shift between two parts of the survey.
- A pale blue-grey bin has no live trace.

Tap a bin to open its inline or crossline. Each slice has its own [clip level](gain-and-clip), so read the colour
bar before you compare one with another.
`,
  },
];
