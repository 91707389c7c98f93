export { describeCoverage, describeLevel, describeSlice, sliceName } from './describeSlice';
export { type Frame, frameOf, pixelAt, placeOf } from './frameOf';
export { canSlice, openVolume, type Volume } from './openVolume';
export { amplitudesOf, paintSlice } from './paintSlice';
export { createSlicer, type Slice } from './createSlicer';
