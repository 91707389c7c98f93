export {
  readStatements,
  type StatedValues,
  statedValues,
  type Statement,
  type Subject,
} from './readStatements';
