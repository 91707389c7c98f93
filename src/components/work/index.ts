export { FileWork } from './FileWork';
export { WorkLine } from './WorkLine';
