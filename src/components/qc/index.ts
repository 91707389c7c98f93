export { FindingScreen } from './FindingScreen';
export { PlotScreen } from './PlotScreen';
export { QcScreen } from './QcScreen';
