export { ChartView } from './ChartView';
export { Shapes } from './Shapes';
export { useMeasuredSize } from './useMeasuredSize';
