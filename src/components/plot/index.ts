export { ChartView } from './ChartView';
export { PlotLegend } from './PlotLegend';
export { PlotPicture } from './PlotPicture';
export { Shapes } from './Shapes';
export { StillPlot } from './StillPlot';
export { useMeasuredSize } from './useMeasuredSize';
export { type DrawnScene, useScene } from './useScene';
