export { type Alignment, alignTraces } from './alignTraces';
export { amplitudeSpectrum, bandwidthOf, type Spectrum } from './amplitudeSpectrum';
export { balance } from './balance';
export { type Band, bandPass, nyquistOf, settlingSamples } from './bandPass';
export { interpolate, SINC_REACH } from './interpolate';
export { resample } from './resample';
