export { type Alignment, alignTraces } from './alignTraces';
export { amplitudeSpectrum, bandwidthOf, type Spectrum } from './amplitudeSpectrum';
export { balance } from './balance';
export { type Band, bandPass, nyquistOf, settlingSamples } from './bandPass';
export { resample } from './resample';
