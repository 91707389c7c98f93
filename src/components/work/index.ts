export { FileWork } from './FileWork';
export { ProbableRanges } from './ProbableRanges';
export { WorkLine } from './WorkLine';
