export { CompareScreen } from './CompareScreen';
export { ComparisonScreen } from './ComparisonScreen';
